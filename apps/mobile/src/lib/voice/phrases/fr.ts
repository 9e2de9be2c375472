import type { PhraseTable } from '../phrase-table';

export const fr: PhraseTable = {
  examples: {
    logWater: 'Ajoute un verre d’eau',
    markSupplementsTaken: 'J’ai pris mes compléments',
    startWorkout: 'Lance l’entraînement',
    daySummary: 'Fais le bilan de ma journée',
  },
  words: {
    refusal: `
      ne n pas jamais aucun* sans demain hier plus-tard sauf vais dois faut
      avec-moi des-(verres|bouteilles) quel-jour
      pris-(une|ma|la)-(bouteille|gourde) à-une-heure`,
    question: `
      combien comment quel(|s|le|les) où quand pourquoi quoi qu'est-ce
      est-ce-que (ai|suis)-je as-tu montre(|r|z) affiche(|r|z) dis dire
      donne(|r|z) voir savoir si`,
    opener: '',
    greeting: 'salut bonjour bon alors euh oui voilà merci hé dis-siri',
    request: `
      s'il-(te|vous)-plaît sil-(te|vous)-plaît stp svp (peux|pourrais|veux)-tu
      (pouvez|pourriez)-vous (|est-ce-que-)tu-(peux|pourrais)
      (|est-ce-que-)vous-pouvez on-peut`,
    water: 'eau deau leau flotte hydratation',
    waterDetail: `
      autre(|s) encore plus peu environ à-peu-près grand(|e|s|es)
      petit(|e|s|es) plein(|e) enti(er|ère) fraîche froide tiède chaude plate
      gazeuse pétillante minérale robinet consommation supplémentaire chacun`,
    supplements: `
      complément(|s) supplément(|s) vitamines gélules comprimés pilules
      cachets capsules`,
    workout: `
      entraînement(|s) lentraînement entraîne(|r) entraînons séance
      exercice(|s) sport workout session muscu gym training on-s'entraîne`,
    summary: `
      résumé résume(|r) bilan récap récapitul(atif|e) progrès progression
      aperçu rapport statistiques stats synthèse le-point où-j'en-suis
      où-en-suis-je`,
    progress: 'passe va sors reste objectif assez avance',
    today: "aujourd'hui aujourdhui journée jour quotidien*",
    add: '(|r)ajout(e|er|es|ez) mets mettre mettez',
    record: `
      (enregistr|not|marqu|coch|compt|valid|indiqu|consign|confirm)(e|er|ez)
      inscri(s|re|vez)`,
    drank: `
      bu(|s|e) pris(|e|es) avalé(|s|es) viens-de-(boire|prendre)
      viens-d'avaler consommé`,
    took: 'fait(|s)',
    finished: 'fini terminé vidé viens-de-(finir|terminer)',
    start: `
      (lanc|démarr|commenc|début|activ)(e|er|ez) commençons démarrons lançons
      ouvr(e|ir) c'est-parti allons(|-y) heure prêt(|e) on-s'entraîne
      entraînons attaque go temps`,
    setting: 'après avant pendant avec',
    link: 'le la les l mon ma mes de d du des ce cet cette',
    filler: `
      je j ai jai me m moi on nous c ça est sont suis il que bien déjà juste
      maintenant instant tout tous toutes tout-de-suite aussi comme étant à au
      en dans pour veux voudrais aimerais matin midi après-midi soir
      petit-déjeuner déjeuner dîner repas suivi journal total compteur appli
      minuteur chrono chronomètre prochain(|e) suivant(|e) alimentaire(|s)
      faire fais faisons allez programme`,
    article: 'un une',
    and: 'et',
    point: 'virgule',
  },
  numbers: {
    0: 'zéro',
    0.25: 'quart(|s)',
    0.5: 'demi(|e) moitié',
    2: 'deux',
    3: 'trois',
    4: 'quatre',
    5: 'cinq',
    6: 'six',
    7: 'sept',
    8: 'huit',
    9: 'neuf',
    10: 'dix',
    11: 'onze',
    12: 'douze',
    13: 'treize',
    14: 'quatorze',
    15: 'quinze',
    16: 'seize',
    20: 'vingt',
    30: 'trente',
    40: 'quarante',
    50: 'cinquante',
    60: 'soixante',
    70: 'soixante-dix septante',
    75: 'soixante-quinze',
    80: 'quatre-vingt(|s) huitante',
    90: 'quatre-vingt-dix nonante',
    95: 'quatre-vingt-quinze',
    100: 'cent(|s)',
    1000: 'mille',
  },
  units: {
    1: 'millilitre(|s)',
    10: 'centilitre(|s)',
    29.57: 'once(|s)',
    100: 'décilitre(|s)',
    1000: 'litre(|s)',
  },
  containers: {
    250: 'verre(|s) tasse(|s) gobelet(|s)',
    500: 'bouteille(|s) gourde(|s)',
  },
};
