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
      pris-(une|ma|la)-(bouteille|gourde) a-(bu|pris|avalé|fini) par-jour
      plus-d'eau vitamines-(a|c|d) météo quel-temps quelle-heure pris-de-l'eau
      une-heure`,
    question: `
      combien comment quel(|s|le|les) où quand pourquoi quoi qu'est-ce
      est-ce-que (ai|suis)-je as-tu montre(|r|z) affiche(|r|z) dis dire
      donne(|r|z) voir savoir si`,
    greeting: 'salut bonjour bon alors euh oui voilà merci hé dis-siri',
    request: `
      s'il-(te|vous)-plaît sil-(te|vous)-plaît stp svp (peux|pourrais|veux)-tu
      (pouvez|pourriez)-vous (|est-ce-que-)tu-(peux|pourrais)
      (|est-ce-que-)vous-pouvez on-peut veuillez merci-de est-ce-qu'on-peut
      peut-on aurais-tu-la-gentillesse`,
    water: 'eau deau leau flotte hydratation encore-une-eau',
    waterDetail: `
      autre(|s) encore plus peu environ à-peu-près grand(|e|s|es)
      petit(|e|s|es) plein(|e) enti(er|ère) fraîche froide tiède chaude plate
      gazeuse pétillante minérale robinet consommation supplémentaire
      citronnée glacée bonne gros(|se) filtrée source nature bons bonnes
      plein(s|es) enti(ers|ères) exactement fraîches citron supplémentaires`,
    supplements: `
      complément(|s) supplément(|s) vitamines gélules comprimés pilules
      cachets capsules (compléments|vitamines|suppléments)-(c'est-bon|ok)`,
    workout: `
      entraînement(|s) lentraînement entraîne(|r) entraînons séance
      exercice(|s) sport workout session muscu gym training on-s'entraîne
      musculation fitness cardio yoga pilates étirements renfo
      renforcement(|-musculaire)
      mets-(|moi-)(ma-séance|la-séance|l'entraînement|mon-entraînement)`,
    summary: `
      résumé résume(|r) bilan récap récapitul(atif|e) progrès progression
      aperçu rapport statistiques stats synthèse le-point où-j'en-suis
      où-en-suis-je état compte-rendu topo situation résultats un-point`,
    progress: `
      passe va sors reste objectif assez avance passée déroule atteint manque
      débrouille`,
    today: `
      aujourd'hui aujourdhui journée jour quotidien* jusqu'(ici|à-présent)`,
    add: '(|r)ajout(e|er|es|ez) mets mettre mettez compt(e|er|ez)',
    record: `
      inscri(s|re|vez) enregistres notes marques coches sauvegarde
      comptabilise saisis rentre consignes valides écris pointe
      (enregistr|not|marqu|coch|valid|indiqu|consign|confirm)(e|er|ez)`,
    drank: `
      bu(|s|e) pris(|e|es) avalé(|s|es) viens-de-(boire|prendre)
      viens-d'avaler consommé on-a-bu en-train-de-boire sifflé descendu
      fini-de-(boire|prendre) enfilé
      viens-(juste|tout-juste)-de-(boire|prendre) ingéré`,
    took: "fait(|s) (compléments|vitamines|suppléments)-(c'est-bon|ok)",
    finished: `
      fini terminé vidé viens-de-(finir|terminer)
      viens-juste-de-(finir|terminer)`,
    start: `
      (lanc|démarr|commenc|début|activ)(e|er|ez) commençons démarrons lançons
      ouvr(e|ir) c'est-parti allons(|-y) heure prêt(|e) on-s'entraîne
      entraînons attaque go temps (mets|mettre)-en-(route|marche)
      déclenche(|r) enclenche on-y-va en-route place-(à|au) lances démarres
      début démarrage mets-le-(chrono|minuteur) débutons attaquons démarre-moi
      on-s'y-met au-boulot on-passe-(à|au) allume fais-partir je-m'y-mets
      mets-(|moi-)(ma-séance|la-séance|l'entraînement|mon-entraînement)`,
    now: 'maintenant tout-de-suite',
    preposition: 'après avant pendant',
    circumstance: `
      ce-soir cet-après-midi au-(bureau|travail|boulot|réveil)
      à-la-(maison|salle) à-jeun chez-moi`,
    with: 'avec',
    link: 'le la les l mon ma mes de d du des ce cet cette',
    filler: `
      je j ai jai me m moi on nous c ça est sont suis que bien déjà juste
      instant tout tous toutes aussi comme étant à au en dans pour veux
      voudrais aimerais matin midi après-midi soir petit-déjeuner déjeuner
      dîner repas suivi journal total compteur appli minuteur chrono
      chronomètre prochain(|e) suivant(|e) alimentaire(|s) faire fais faisons
      allez programme ça-y-est il-est tu vous ont-été été viens déj
      tout-à-l'heure enfin application carnet nouvel(|le) nouveau prévu(|e|s)
      habituel(|s|les) aide-moi souhaite hop donc là matinal(|e) physique vite
      qu au-fait à-nouveau récemment rapidement il-y-a-un-instant comme-prévu
      d'habitude matinée goûter historique décompte routine voulez pouvoir
      possible prévues soit nutritionnels dose(|s) notre nos il-y-a-une-heure`,
    article: 'un une',
    and: 'et',
    each: 'chacun',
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
    250: `
      verre(|s) tasse(|s) gobelet(|s) encore-une-eau
      (premier|deuxième|troisième|quatrième|cinquième|sixième)-verre`,
    500: 'bouteille(|s) gourde(|s) (première|deuxième|troisième)-bouteille',
  },
};
