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
      (a|per|every|each)-day
      (get|give|bring)-me-(a|some)-(glass|bottle|cup|water) took-(me|too)
      to-have be-(taken|drunk|done) (have|got)-time
      start-(working-out|exercising)-(again|more) put-water weather what-time
      warm-(a|up|some|the) to-get-(my|the)-(vitamins|supplements|pills)
      taken-off save-(|some-)water is-up time's-up time-off i-go
      need-to-start-(working-out|exercising)`,
    question: `
      how hows what whats where which when why (did|have|had|am|was|do)-(i|we)
      (did|have|do)-you show tell give read see check-(if|whether) know
      anything (can|could|may)-i-(get|have|hear)`,
    opener: 'is are were was did has',
    greeting: `
      hi hello so well um uh oh yes yeah yep alright all-right good-morning
      thanks thank-you`,
    request: `
      please pls kindly (can|could|would|will)-(you|u) (can|could|shall)-we
      would-you-mind i'd-appreciate if-you-(can|could) do-you-mind
      would-you-be-able-to is-it-possible-to
      (can|could|may)-i-(log|add|record|mark|start)`,
    water: `
      water h2o hydration waters update-(|my-)water one-(|more-)water
      water-down another-water
      (increase|bump|bump-up)-(|my-)water(|-intake)-by`,
    waterDetail: `
      some another extra about around roughly approximately big large small
      tall little full whole entire cold warm hot ice iced plain still
      sparkling mineral tap filtered fresh bottled drink-of intake consumption
      worth with-(lemon|ice) more an-additional additional nice regular normal
      standard medium pure room-temperature huge chilled lukewarm fizzy spring
      ice-cold ish or-so give-or-take exactly good further`,
    supplements: `
      supplement(|s) supps vitamins pills capsules tablets meds doses
      check-(|all-)(|my-|the-)(supplements|vitamins|pills)-off
      set-(|all-)(|my-|the-)(supplements|vitamins)-(to|as) vits
      (supplements|vitamins)-check
      finished-(my|the)-(supplements|vitamins)-for-today
      did-(|all-)my-(supplements|vitamins) (supplement|vitamin)-stack
      got-(|all-)my-(vitamins|supplements)-in`,
    workout: `
      workout(|s) work-out working-out exercise(|s) exercising training train
      session (get|start)-moving get-(|my-|the-)workout-(started|going)
      get-this-workout-(started|going) run-(the|my)-workout
      some-(exercise|training)
      (workout|exercise)-timer-(running|going|on|please)
      set-(|the-|a-|my-)workout-timer fitness-(session|routine) sweat(|ing)
      circuit weights lifting cardio yoga pilates stretching stretches
      strength-(training|workout|session) put-on-(my|the|today's)-workout`,
    summary: `
      summary summari(ze|se) recap overview progress status report stats
      rundown sum-up total(|s) update-me (an|daily)-update catch-me-up review
      where-am-i how-did-i-do breakdown brief-me briefing fill-me-in check-in
      snapshot dashboard score tell-me-about-(today|my-day)
      how-(are-things|is-it-going) how's-it-going run-down`,
    progress: `
      doing going goal(|s) target left remaining enough stand on-track
      look(|s|ing) numbers drink hydrated coming-along shaping-up gone went
      accomplished achieved close reach(|ed) hit much many take`,
    today: 'today todays day daily so-far',
    add: `
      add added adding put plus
      (throw|pop|stick|chuck|toss|tack|bung)-(in|on|another)
      (increase|bump|bump-up)-(|my-)water(|-intake)-by count save`,
    record: `
      log logged logging record recorded recording track note enter register
      mark marked marking tick ticked check-off checked-off cross-off write
      jot confirm check-(|all-)(|my-|the-)(supplements|vitamins|pills)-off
      (can|could|may)-i-(log|add|record|mark) tracked noted put-down
      put-me-down input check-mark chalk-up checking-off ticking-off
      set-(|all-)(|my-|the-)(supplements|vitamins)-(to|as) update-(|my-)water
      pencil-in document capture credit punch-in key-in make-a-note write-down
      mark-down chart`,
    drank: `
      drank drunk had downed chugged sipped gulped consumed swallowed
      (i'm|im|am)-(drinking|having) knocked-back (finished|done)-drinking
      i-did-drink been-drinking guzzled gulped-down got-through
      managed-to-drink`,
    took: `
      took taken done complete completed (finished|done)-taking i-did-take
      popped remembered-to-take (supplements|vitamins)-check
      finished-(|all-)(today's|todays)
      finished-(my|the)-(supplements|vitamins)-for-today taken-care-of
      did-(|all-)my-(supplements|vitamins) managed-to-take
      got-(|all-)my-(vitamins|supplements)-in sorted handled`,
    finished: `
      finished polished-off emptied water-down killed drained crushed
      went-through`,
    start: `
      start starting begin beginning launch open kick-off fire-up let's lets
      time ready (get|start)-moving commence go
      get-(|my-|the-)workout-(started|going) get-started
      (can|could|may)-i-start (turn|switch)-on activate initiate bring-up
      pull-up load play kick-start get-going get-this-workout-(started|going)
      run-(the|my)-workout i'm-starting
      (workout|exercise)-timer-(running|going|on|please)
      set-(|the-|a-|my-)workout-timer jump-into get-me-started get-on-with
      launching initiating put-on-(my|the|today's)-workout`,
    now: 'now right-away right-now',
    preposition: 'after before during at',
    circumstance: `
      tonight (in|at)-(the|my)-(car|office|gym|desk) this-(evening|afternoon)
      on-my-(walk|run) with-(|my-)(coffee|food|smoothie) when-i-woke-up
      after-waking-up on-an-empty-stomach`,
    with: 'with',
    link: 'the my of this our s for',
    filler: `
      i i've ive i'm im i'd id we me it them that those these have am just
      already also too then again all every everything both as to in into on
      up down off like want wanna need go-ahead ahead quick quickly next
      morning afternoon evening night bedtime breakfast lunch dinner meal
      earlier ago moment usual scheduled planned due tracker diary entry app
      timer routine program do get got actually finally with-water
      with-a-glass-of-water help dose just-now really basically literally
      officially properly successfully sure make-sure that's it's we're be
      been ones set-of a-(minute|moment|while|second)-ago
      a-(few-minutes|little-while)-ago checklist tally journal clock stopwatch
      plan fitness new first dietary nutritional on-time as-usual able mind
      yay great cool to-(my|the|today's)-(|water-|daily-)total
      toward(|s)-my-(|water-|daily-)goal i-guess be-so-kind kind there here
      a-total-of in-total (every|each)-(|single-)one to-(my|the)-count fyi btw
      just-to-(say|let-you-know) letting-you-know managed-to remembered
      by-the-way for-the-record honestly definitely recently earlier-on
      would-like would-love real-quick thank dear assistant myself mine snack
      brunch supper lunchtime noon midday countdown outstanding pending
      from-(earlier|this-morning) an-hour-ago`,
    article: 'a an',
    and: 'and plus',
    each: 'each',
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
    473: 'pint(|s)',
    1000: 'lit(er|re)(|s)',
  },
  containers: {
    250: `
      glass(|es|ful) cup(|s) mug(|s) waters one-(|more-)water tumbler(|s)
      another-water (second|third|fourth|fifth|sixth|seventh|eighth)-glass`,
    500: 'bottle(|s) (second|third|fourth)-bottle',
    1500: 'lit(er|re)-and-a-half-bottle',
  },
};
