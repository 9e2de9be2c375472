import type { PhraseTable } from '../phrase-table';

export const it: PhraseTable = {
  examples: {
    logWater: 'Aggiungi un bicchiere d’acqua',
    markSupplementsTaken: 'Ho preso gli integratori',
    startWorkout: 'Inizia l’allenamento',
    daySummary: 'Come va la mia giornata?',
  },
  words: {
    refusal: `
      non mai no niente senza domani ieri tranne eccetto devo più-tardi con-me
      dei-bicchieri che-giorno all'una al-giorno ogni-giorno vitamine-(a|d|e)
      meteo che-tempo che-ore un'ora`,
    question: `
      quant(o|a|i|e) qual(|e|i) quando dove cosa com
      come-(va|sta|sto|vado|sono|procede|è|me) a-che-punto mostra(|mi|re|rmi)
      dimmi dirmi dammi darmi vedere sapere se`,
    opener: 'come',
    greeting: 'ehi ciao allora dai ecco sì bene grazie buongiorno',
    request: `
      per-(favore|piacere|cortesia) puoi potresti può potrebbe possiamo
      mi-(segni|aggiungi|registri) saresti-così-gentile
      (segn|registr|annot|spunt|aggiung|avvi)eresti`,
    water: "acqua dacqua lacqua idratazione un'altra-acqua",
    waterDetail: `
      altr(o|a|i|e) ancora po più circa più-o-meno bel grand(e|i) piccol(o|a)
      pien(o|a) inter(o|a) fresca fredda calda tiepida naturale frizzante
      gassata minerale rubinetto consumo con-limone abbondante liscia extra
      bella in-più bei belle piccol(i|e) pien(i|e) inter(i|e) esattamente
      filtrata effervescente ghiacciata all'incirca buon`,
    supplements: `
      integrator(e|i) supplementi vitamine pillole pastiglie compresse capsule
      pasticche (integratori|vitamine)-ok`,
    workout: `
      allenamento lallenamento allenar(mi|si|ci) alleniamoci eserciz(io|i)
      workout sessione ginnastica mi-alleno sport training attività-fisica
      seduta pesi cardio yoga pilates stretching metti(|mi)-l'allenamento`,
    summary: `
      riepilog(o|a|ami) riassunto riassumi(|mi) resoconto progress(o|i)
      bilancio situazione statistiche report panoramica sommario il-punto
      a-che-punto come-(sto|vado|sono) andamento risultati aggiornami rapporto
      stato quadro sintesi recap`,
    progress: `
      andando andata manca(|no) resta obiettivo abbastanza cavando raggiunto
      rimane messo messa`,
    today: `
      oggi giornata giorno giornalier(o|a|i|e) odiern(o|a|i|e)
      quotidian(o|i|e) finora`,
    add: `
      aggiung(i|ere|a|imi|ici|ermi) mett(i|ere|imi) mi-aggiungi aggiungeresti
      somma cont(a|are|ami|armi|alo|ali) conteggia calcola`,
    record: `
      inseri(sci|re) scrivi mi-(segni|registri) prendi-nota tieni-traccia
      memorizza aggiorna logga (segn|registr|annot|spunt)(i|eresti)
      spuntat(i|e) segnal(a|are)
      (registr|segn|annot|spunt|salv)(a|are|ami|armi|alo|ali)
      (marc|contrassegn|conferm)(a|are|ami|armi|alo|ali)`,
    drank: `
      bevut(o|a|i|e) bevvi sto-bevendo scolat(o|a) finito-di-(bere|prendere)
      mandato-giù preso-un-bicchier(|e) buttato-giù consumato
      fatt(o|a)-un-bicchier(|e)`,
    took: `
      pres(o|a|i|e) assunt(o|i|e) fatt(o|i|e) completati a-posto ingoiato
      (integratori|vitamine)-ok`,
    finished: 'finito svuotato terminato',
    start: `
      (inizi|avvi|cominci|lanci)(a|are|amo|o) (fai|far|fa)-partire parti(|amo)
      apri attiva via ora-di pront(o|a) alleniamoci facciamo andiamo partire
      mi-alleno diamo-(il-via|inizio) dai-il-via cominci avvii inizi accendi
      attivare aprire si-parte è-il-momento mettiamoci
      metti(|mi)-l'allenamento`,
    now: 'adesso ora subito',
    preposition: 'dopo prima durante',
    circumstance: `
      stasera in-(ufficio|palestra|macchina) al-lavoro a-casa a-digiuno
      appena-svegli(o|a)`,
    with: 'con col',
    link: `
      il lo la l i gli le mio mia miei mie di d del dell della degli delle dei
      da questo questa`,
    filler: `
      io mi me ho li sono è che già appena anche tutt(o|a|i|e) a ad al all
      alla in nel per voglio vorrei stamattina stamani mattina mattino
      pomeriggio sera colazione pranzo cena poco-fa diario registro totale
      conteggio app timer cronometro prossim(o|a) alimentari fare fammi fai
      assunzione stati ti ci tu pure finalmente regolarmente nuov(o|a)
      previst(o|i|a) soliti programma scheda state questi quest mattutin(o|i)
      fisic(o|a) proprio ne aiutami piacerebbe routine a-proposito di-nuovo
      poco-tempo-fa un-attimo-fa da-poco come-(sempre|al-solito) merenda
      mezzogiorno cronologia contatore vuoi riesci desidero sto stata dose
      dosi nostr(o|a) sul sulla nella agli ai quelli quelle un'ora-fa`,
    article: 'un uno una',
    and: 'e',
    each: "ciascuno l'uno",
    point: 'virgola',
  },
  numbers: {
    0: 'zero',
    0.25: 'quart(o|i)',
    0.5: 'mezz(|o|a) metà',
    2: 'due paio-di',
    3: 'tre tré',
    4: 'quattro',
    5: 'cinque',
    6: 'sei',
    7: 'sette',
    8: 'otto',
    9: 'nove',
    10: 'dieci',
    11: 'undici',
    12: 'dodici',
    13: 'tredici',
    14: 'quattordici',
    15: 'quindici',
    16: 'sedici',
    17: 'diciassette',
    18: 'diciotto',
    19: 'diciannove',
    20: 'vent(|i)',
    30: 'trent(|a)',
    40: 'quarant(|a)',
    50: 'cinquant(|a)',
    60: 'sessant(|a)',
    70: 'settant(|a)',
    80: 'ottant(|a)',
    90: 'novant(|a)',
    100: 'cent(|o)',
    1000: 'mille mila',
  },
  units: {
    1: 'millilitr(o|i)',
    10: 'centilitr(o|i)',
    29.57: 'oncia once',
    100: 'decilitr(o|i)',
    1000: 'litr(o|i)',
  },
  containers: {
    250: `
      bicchier(|e|i|ino|one|oni) tazz(a|e) preso-un-bicchier(|e)
      fatt(o|a)-un-bicchier(|e) un'altra-acqua bicchierini
      (primo|secondo|terzo|quarto|quinto|sesto)-bicchiere`,
    500: `
      bottigli(a|e|etta|ette) borracc(ia|e) (prima|seconda|terza)-bottiglia`,
  },
};
