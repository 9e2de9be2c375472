import { expect, it } from 'vitest';
import { healthClaims } from './health-claims';

it.each([
  ['en', 'This soup starves candida.', 'starves'],
  ['es', 'El ajo cura la candidiasis.', 'cura'],
  ['pt', 'Um chá antifúngico.', 'antifúngico'],
  ['de', 'Knoblauch tötet Pilze.', 'tötet'],
  ['de', 'Ein Detox-Tee.', 'Detox'],
  ['fr', 'Ce bouillon guérit.', 'guérit'],
  ['it', 'La dieta cura la candida.', 'cura'],
  ['ja', 'カンジダを治療します。', '治療'],
  ['pl', 'Czosnek leczy grzybicę.', 'leczy'],
  ['nl', 'Deze thee ontgift.', 'ontgift'],
  ['sv', 'Vitlök botar candida.', 'botar'],
  ['tr', 'İyileştiren bir çorba.', 'İyileştiren'],
  ['th', 'ชานี้ช่วยล้างพิษ', 'ล้างพิษ'],
  ['vi', 'Trà này giải độc gan.', 'giải độc'],
] as const)('finds the claim in %s: "%s"', (language, text, word) => {
  expect(healthClaims(text, language)).toEqual([`health claim "${word}"`]);
});

it.each([
  ['en', 'A clean skillet, a secure lid and no cured meat.'],
  ['es', 'Se trata de evitar el queso curado.'],
  ['pt', 'Trata-se de evitar carne curada.'],
  ['de', 'Heilbutt mit unbehandelter Zitrone.'],
  ['fr', 'Lavez soigneusement la laitue et le citron non traité.'],
  ['it', 'Mescola con cura, avendo cura di non romperle.'],
  ['ja', '粗熱を取り、冷やします。'],
  ['pl', 'Oczyść grzyby, lecz ich nie myj.'],
  ['nl', 'Gebruik je een geneesmiddel?'],
  ['sv', 'Tala med en läkare om hela kosten.'],
  ['tr', 'Midyeleri temizleyin, soğanı öldürün.'],
  ['th', 'เก็บรักษาข่าในตู้เย็น'],
  ['vi', 'Giá trị dinh dưỡng.'],
] as const)('leaves everyday words alone in %s: "%s"', (language, text) => {
  expect(healthClaims(text, language)).toEqual([]);
});
