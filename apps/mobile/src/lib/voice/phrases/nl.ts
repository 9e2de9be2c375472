import type { PhraseTable } from '../phrase-table';

export const nl: PhraseTable = {
  examples: {
    logWater: 'Voeg een glas water toe',
    markSupplementsTaken: 'Ik heb mijn supplementen ingenomen',
    startWorkout: 'Start mijn training',
    daySummary: 'Hoe gaat mijn dag?',
  },
  words: {
    refusal: `
      niet geen nooit zonder morgen gisteren straks later moet zal behalve
      paar met-me water-op-het per-dag elke-dag zijn-op is-op klaar-met
      zet-(|het-)water het-weer hoe-laat nu-af water-bij-(me|mij)`,
    question: `
      hoe hoeveel wat waar wanneer welke of toon laat-zien zien vertel geef
      geven weten heb-je`,
    opener: 'heb-ik is zijn ben-ik had-ik',
    greeting: `
      hoi hé hallo oké nou ja zo eh bedankt dank-je dankjewel goedemorgen`,
    request: `
      alsjeblieft alstublieft aub graag (kun|kan|wil|zou)-(je|jij)
      (kunt|wilt)-u (kunnen|zullen)-we`,
    water: `
      water (kraan|mineraal|bron|drink|bruis)water waterinname wat-water
      water-bij (glas|glazen|glaasje|glaasjes|beker|bekers)-water-op
      fles(|sen|je|jes)-water-op watertje(|s) nog-een-water`,
    waterDetail: `
      extra ander meer ongeveer zo'n circa groot grote klein(|e) vol(|le) heel
      hele koud warm lauw plat beetje met-citroen bruisend gewoon flink(|e)
      bijna ruim precies lekker(|e) gefilterd ijskoud heet plusminus pakweg`,
    supplements: `
      (|voedings)supplement(|en) vitamine(s|n) (|vitamine)pillen pilletjes
      tabletten capsules (ochtend|avond)(supplementen|vitamines)
      vitaminetabletten supps`,
    workout: `
      training workout work-out trainen sporten oefening(|en)
      (|trainings|sport)sessie (trainings|workout)timer
      zet-(de|mijn)-(trainingstimer|workouttimer|training|workout)(|-timer)-aan
      sport trainingsprogramma ochtendtraining oefenprogramma sportprogramma
      oefenen fitness beweging bewegen trainingsschema sporttimer
      sportoefeningen krachttraining cardio yoga pilates stretchen
      rekoefeningen
      (training|workout|oefeningen)(|-van-vandaag|-maar|-even)-aan`,
    summary: `
      (|dag)(overzicht|samenvatting|rapport|verslag) voortgang status
      (|tussen)stand samen samenvatten statistieken ervoor hoe-doe-ik update
      stand-van-zaken resultaten vooruitgang vorderingen terugblik balans`,
    progress: `
      gaat ging sta staat doel waterdoel genoeg ver gegaan verloopt gehaald
      ziet eruit`,
    today: 'vandaag dag dagelijkse tot-nu-toe',
    add: `
      voeg toevoegen erbij plus er-(|even-|maar-|nog-)bij water-bij bijzetten
      in-(mijn|het)-logboek erin in-(mijn|het)-dagboek gooi-er tel optellen`,
    record: `
      log loggen noteer noteren registreer registreren markeer markeren vink
      afvinken afgevinkt schrijf opschrijven bijschrijven voer invoeren
      vastleggen leg boek sla opslaan streep aanvinken bijhouden houd hou
      invullen vastgelegd bevestig afstrepen`,
    drank: `
      gedronken dronk opgedronken gehad genomen drink-nu achterover-geslagen
      binnen weggedronken weggewerkt
      (glas|glazen|glaasje|glaasjes|beker|bekers)-water-op
      fles(|sen|je|jes)-water-op`,
    took: 'ingenomen geslikt gedaan nam slikte check',
    finished: 'leeggedronken',
    start: `
      start starten opstarten begin beginnen open laten-we tijd
      klaar-(om|voor) we-gaan
      zet-(de|mijn)-(trainingstimer|workouttimer|training|workout)(|-timer)-aan
      aanzetten aan-de-slag activeer lanceer aan-de-gang kom-op ga-nu openen
      activeren aan-het-werk ik-ga-beginnen
      (training|workout|oefeningen)(|-van-vandaag|-maar|-even)-aan`,
    now: 'nu meteen',
    preposition: 'na tijdens',
    circumstance: `
      vanavond op-(kantoor|het-werk|mijn-werk) in-de-(auto|sportschool) thuis
      onderweg`,
    with: 'met',
    link: "de het mijn m'n mn van deze nog",
    filler: `
      ik we me mij heb hebben ben net zojuist zonet al ook even maar eens weer
      alle alles allemaal als dat er toe aan af op in bij voor om te wil
      kunnen willen gaan vanmorgen vanochtend vanmiddag ontbijt lunch
      avondeten eten volgende timer logboek dagboek totaal app doe doen laat
      zet zetten je hoor trouwens eindelijk netjes daarnet zo-net nieuwe
      geplande ochtend middag avond stopwatch vast misschien snel opnieuw
      onlangs daarstraks keurig braaf zoals-altijd lunchpauze teller schema
      programma routine ons onze dosis inname`,
    article: 'een n',
    and: 'en ën',
    each: 'elk',
    point: 'komma',
  },
  numbers: {
    0: 'nul',
    0.25: 'kwart',
    0.5: 'half halve helft',
    0.75: 'driekwart',
    1: 'één',
    1.5: 'anderhal(f|ve)',
    2: 'twee',
    3: 'drie',
    4: 'vier',
    5: 'vijf',
    6: 'zes',
    7: 'zeven',
    8: 'acht',
    9: 'negen',
    10: 'tien',
    11: 'elf',
    12: 'twaalf',
    13: 'dertien',
    14: 'veertien',
    15: 'vijftien',
    16: 'zestien',
    17: 'zeventien',
    18: 'achttien',
    19: 'negentien',
    20: 'twintig',
    30: 'dertig',
    40: 'veertig',
    50: 'vijftig',
    60: 'zestig',
    70: 'zeventig',
    80: 'tachtig',
    90: 'negentig',
    100: 'honderd',
    1000: 'duizend',
  },
  units: {
    1: 'milliliter(|s)',
    10: 'centiliter(|s)',
    29.57: 'ounce(|s)',
    100: 'deciliter(|s)',
    1000: 'liter(|s)',
  },
  containers: {
    250: `
      glas glazen glaasje(|s) beker(|s|tje) kop(|pen|je|jes) mok
      (glas|glazen|glaasje|glaasjes|beker|bekers)-water-op watertje(|s)
      nog-een-water (eerste|tweede)-glas
      (mijn|het)-(derde|vierde|vijfde|zesde)-glas`,
    500: `
      fles(|sen|je|jes) bidon(|s) fles(|sen|je|jes)-water-op
      (eerste|tweede|mijn-derde)-fles`,
  },
};
