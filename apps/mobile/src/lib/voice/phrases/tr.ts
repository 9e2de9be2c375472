import type { PhraseTable } from '../phrase-table';

export const tr: PhraseTable = {
  examples: {
    logWater: 'Bir bardak su ekle',
    markSupplementsTaken: 'Takviyelerimi aldım',
    startWorkout: 'Antrenmanı başlat',
    daySummary: 'Günüm nasıl gidiyor?',
  },
  words: {
    refusal: `
      değil yok hayır yarın dün hariç dışında lazım gerek satın daha-sonra
      günde her-gün hava saat-kaç`,
    question: `
      mi mu mü miyim muyum müyüm miydim ne neler nedir kaç nasıl nasılım
      nerede(|yim) hangi göster* söyle* ver verir anlat oku bilmek öğrenmek`,
    greeting: 'selam merhaba tamam evet şey peki teşekkürler günaydın',
    request: `
      lütfen
      (ekler|ekleyebilir|kaydeder|kaydedebilir|yazar|yazabilir|girer|girebilir|işaretler|işaretleyebilir|başlatır|başlatabilir)-misin(|iz)
      başlayabilir-miyiz rica-etsem
      (ekler|kaydeder|yazar|işaretler|başlatır)misin açar-mısın(|ız)
      başlayalım-mı`,
    water: 'su suyu(|m|mu|ma) suya bir-su-daha',
    waterDetail: `
      biraz daha yaklaşık kadar büyük küçük koca dolu dolusu tam soğuk ılık
      sıcak sade tane tüketim* tüketimime buz-gibi buzlu limonlu kocaman
      aşağı-yukarı civarı(|nda) tahminen ekstra fazladan adet`,
    supplements: `
      takviye(|mi|yi|ler|leri|lerim|lerimi|lerimin|lerin)
      (vitamin|tablet|kapsül|suplement|supplement)(ler|leri|lerim|lerimi|lerimin)
      hap(lar|ları|larım|larımı) ilaçlarımı (hap|ilaç)larımın
      (takviye|vitamin)ler(|im)-tamam takviye-gıdalarımı
      (takviye|vitamin|tablet|kapsül)lerini(|n) haplarını`,
    workout: `
      (antrenman|antreman|idman)(|ı|a|ım|ımı|ıma|ını)
      egzersiz(|i|e|imi|ime|ini|leri|lere) spor(|u|a|umu)
      (hadi|haydi)-(antrenmana|spora|egzersize) egzersizlerim(i|e) workout(|u)
      ağırlık kardiyo(|ya|yu) yoga(|ya|yı) pilates(|e|i) esneme(|ye|yi)`,
    summary: `
      özet* rapor* durum* durumdayım ilerleme* istatistik* gidiyorum
      değerlendir* gidişat* ne-alemde(|yim) sonuçlar*`,
    progress: `
      gidiyor geçiyor geçti kaldı hedef* yeterince yeterli yaptım ulaştım`,
    today: `
      bugün bugünkü bugünün bugünü bugünlük bugüne gün günüm günümü günümün
      günün günlük şu-ana-kadar şimdiye-kadar`,
    add: `
      ekle(|yin|yiver|sene|yelim|mek) (ekler|ekleyebilir)-misin(|iz) artı`,
    record: `
      kaydet(|mek|sene) kayded(in|elim) yaz(|ın|sana) gir(|in)
      işaretle(|yin|mek|sene) işle not-(et|al) kayıt-et
      (kaydeder|kaydedebilir|yazar|yazabilir|girer|girebilir|işaretler|işaretleyebilir)-misin(|iz)
      geç kaydı girişi not-düş (ekler|kaydeder|yazar|işaretler)misin ilave-et
      tikle`,
    drank: `
      içtim içildi içtiğim(|i) tükettim içmiştim içip-bitirdim kafaya-diktim
      yudumladım`,
    took: `
      aldım alındı aldığımı alınmış yuttum kullandım tamamlandı tamamdır
      (takviye|vitamin)ler(|im)-tamam almış-olarak aldık tamamladım`,
    finished: 'bitirdim',
    start: `
      başla(|t|tın|talım|tsana|tmak|yalım|mak|sın|yın) başlıyor(um|uz)
      (başlatır|başlatabilir)-misin(|iz) başlayabilir-miyiz aç çalıştır
      yapalım zamanı vakti hazırım geçelim başlatırmısın açar-mısın(|ız)
      başlayalım-mı başlatıyorum başlayabiliriz
      (hadi|haydi)-(antrenmana|spora|egzersize) başlatıver başlatsın
      etkinleştir başlayayım`,
    now: 'şimdi hemen',
    preposition: 'saat',
    postposition: 'sonra önce sırasında',
    circumstance: `
      bu-akşam ofiste işte evde salonda sporda arabada aç-karnına suyla
      uyanınca kalkınca`,
    with: 'ile',
    link: 'benim bu',
    filler: `
      ben bana az-önce biraz-önce demin şu-an zaten artık de da tüm bütün
      hepsini tümünü olarak diye için hadi haydi istiyorum sabah(|ki) öğle(|n)
      akşam(|ki) kahvaltıda yemekte yemeğinde yemekle günlüğ(e|üme) kaydıma
      sayacı(|nı) zamanlayıcı(|yı|sını) kronometre(|yi|sini) sıradaki sonraki
      bir-sonraki gıda besin seansı(|nı) programı(|nı) yapmaya yeni-bir
      daha-yeni sonunda çoktan bile ki kahvaltıyla öğlen-yemeğinde uygulamaya
      kayda kayıtlara toplam(a|ıma) takibime planlanan bugünki ya yapmak yine
      tekrar gene bu-arada her-zamanki-gibi biraz-evvel az-evvel hızlıca
      programımı rutinimi seansımı seansına dozu(|nu|mu) dozlarımı geçmişime
      sayaca kaydına takibine bakalım bizim tamamını kahvaltı yemek`,
    article: 'bir bi',
    and: 've buçuk',
    each: 'her-biri',
    point: 'virgül nokta',
  },
  numbers: {
    0: 'sıfır',
    0.25: 'çeyrek',
    0.5: 'yarım buçuk',
    2: 'iki',
    3: 'üç',
    4: 'dört',
    5: 'beş',
    6: 'altı',
    7: 'yedi',
    8: 'sekiz',
    9: 'dokuz',
    10: 'on',
    20: 'yirmi',
    30: 'otuz',
    40: 'kırk',
    50: 'elli',
    60: 'altmış',
    70: 'yetmiş',
    80: 'seksen',
    90: 'doksan',
    100: 'yüz',
    1000: 'bin',
  },
  units: {
    1: 'mililitre(|lik) ml-lik',
    10: 'santilitre(|lik)',
    29.57: 'ons',
    100: 'desilitre',
    1000: 'litre(|lik)',
  },
  containers: {
    250: `
      bardak(|lık) bardağı kupa fincan su-bardağı bir-su-daha
      (ilk|ikinci|üçüncü|dördüncü|beşinci|altıncı)-bardak`,
    500: 'şişe(|si|lik) matara (ilk|ikinci|üçüncü)-şişe',
  },
};
