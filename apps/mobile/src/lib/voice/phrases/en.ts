import type { PhraseTable } from '../phrase-table';

export const en: PhraseTable = {
  examples: {
    logWater: 'Add a glass of water',
    markSupplementsTaken: 'I took my supplements',
    startWorkout: 'Start my workout',
    daySummary: 'How is my day going?',
  },
  words: {
    refusal: `
      no not never tomorrow yesterday later should will remind* except
      exception with-me mark-(drank|took|had) some-(glasses|bottles|cups)
      what-day last-night had-to have-to (good|great)-time
      put-(|the-|some-)water-on
      took-(|my-|the-)(vitamins|supplements|pills)-(to|off) took-(off|down)
      you-(drank|took|had) (workout|timer)-off i'd-(had|taken|drunk|have)
      (had|took)-my-vitamins-at-the-store`,
    question: `
      how hows what whats where which when why (did|have|had|am|was|do)-(i|we)
      (did|have|do)-you show tell give read see check-(if|whether) know`,
    opener: 'is are were was did has',
    greeting: `
      hi hello so well um uh oh yes yeah yep alright all-right right
      good-morning thanks thank-you`,
    request: `
      please pls kindly (can|could|would|will)-(you|u) (can|could|shall)-we
      would-you-mind`,
    water: 'water h2o hydration',
    waterDetail: `
      some another more extra about around roughly approximately big large
      small tall little full whole entire cold warm hot ice iced plain still
      sparkling mineral tap filtered fresh bottled drink-of each intake
      consumption worth with-(lemon|ice)`,
    supplements: `
      supplement(|s) supps vitamins pills capsules tablets meds doses
      check-(|all-)(|my-|the-)(supplements|vitamins|pills)-off`,
    workout: `
      workout(|s) work-out working-out exercise(|s) exercising training train
      session (get|start)-moving get-(|my-|the-)workout-(started|going)`,
    summary: `
      summary summari(ze|se) recap overview progress status report stats
      rundown sum-up total(|s) update-me (an|daily)-update catch-me-up review
      where-am-i how-did-i-do`,
    progress: `
      doing going goal(|s) target left remaining enough stand on-track so-far
      look(|s|ing) numbers drink`,
    today: 'today todays day daily',
    add: 'add added adding put plus increase',
    record: `
      log logged logging record recorded recording track note enter save
      register count mark marked marking tick ticked check-off checked-off
      cross-off write jot confirm update
      check-(|all-)(|my-|the-)(supplements|vitamins|pills)-off`,
    drank: `
      drank drunk had downed chugged sipped gulped consumed swallowed
      (i'm|im|am)-(drinking|having) knocked-back (finished|done)-drinking
      i-did-drink`,
    took: `
      took taken done complete completed (finished|done)-taking i-did-take
      popped`,
    finished: 'finished polished-off emptied',
    start: `
      start starting begin beginning launch open kick-off fire-up let's lets
      time ready (get|start)-moving commence go
      get-(|my-|the-)workout-(started|going) get-started`,
    setting: 'after before during with at',
    link: 'the my of this our s for',
    filler: `
      i i've ive i'm im i'd id we me it them that those these have am just now
      already also too then again all every everything both as to in into on
      up down off like want wanna need go-ahead ahead quick quickly next
      morning afternoon evening tonight night bedtime breakfast lunch dinner
      meal earlier ago moment usual scheduled planned due tracker diary entry
      app timer routine program do get got actually finally with-water
      with-a-glass-of-water help dose`,
    article: 'a an',
    and: 'and plus',
    point: 'point',
  },
  numbers: {
    0: 'zero',
    0.25: 'quarter(|s)',
    0.5: 'half',
    1: 'one',
    2: 'two couple couple-of',
    3: 'three',
    4: 'four',
    5: 'five',
    6: 'six',
    7: 'seven',
    8: 'eight',
    9: 'nine',
    10: 'ten',
    11: 'eleven',
    12: 'twelve',
    13: 'thirteen',
    14: 'fourteen',
    15: 'fifteen',
    16: 'sixteen',
    17: 'seventeen',
    18: 'eighteen',
    19: 'nineteen',
    20: 'twenty',
    30: 'thirty',
    40: 'forty',
    50: 'fifty',
    60: 'sixty',
    70: 'seventy',
    80: 'eighty',
    90: 'ninety',
    100: 'hundred',
    1000: 'thousand',
  },
  units: {
    1: 'millilit(er|re)(|s) mil(|s|ls)',
    10: 'centilit(er|re)(|s)',
    29.57: '(|fluid-)ounce(|s)',
    100: 'decilit(er|re)(|s)',
    1000: 'lit(er|re)(|s)',
  },
  containers: {
    250: 'glass(|es|ful) cup(|s) mug(|s)',
    500: 'bottle(|s)',
  },
};
