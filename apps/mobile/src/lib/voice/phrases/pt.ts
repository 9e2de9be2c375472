import type { PhraseTable } from '../phrase-table';

export const pt: PhraseTable = {
  examples: {
    logWater: 'Adicione um copo de água',
    markSupplementsTaken: 'Tomei meus suplementos',
    startWorkout: 'Começar o treino',
    daySummary: 'Como está o meu dia?',
  },
  words: {
    refusal: `
      não nunca nem sem amanhã ontem exceto exceção menos tenho-(que|de) vou
      às-(duas|três|quatro|cinco|seis|sete|oito|nove|dez) uns-copos
      umas-garrafas que-dia`,
    question: `
      quant(o|a|os|as) qual quais quando onde o-que será
      como-(está|estão|estou|tá|tô|vai|foi|anda|ando|é|eu|me) mostr(a|e|ar)
      diz diga dizer fala dá dê dar ver saber se`,
    opener: 'como',
    greeting: 'oi olá ei bom então pronto sim obrigad(o|a) bom-dia',
    request: `
      por-favor (se-faz|faz)-favor por-gentileza pode(|s|ria|rias|mos) podia
      consegue(|s) dá-(para|pra)`,
    water: 'água aguinha hidratação dágua',
    waterDetail: `
      outr(o|a|os|as) mais pouco pouquinho uns umas cerca aproximadamente
      mais-ou-menos grande(|s) pequen(o|a) chei(o|a|os) inteir(o|a) gelada
      fria fresca morna natural mineral filtrada (com|sem)-gás torneira
      consumo ingestão cada`,
    supplements: `
      suplemento(|s) suplementação vitaminas comprimidos cápsulas pílulas`,
    workout: `
      treino treinamento treinar exercício(|s) exercitar malhar malhação
      sessão workout`,
    summary: `
      resum(o|e|a|ir) progresso balanço relatório status panorama estatísticas
      situação como-(|eu-)(estou|tô|vou|fui)`,
    progress: 'indo correr saindo falta(|m) meta objetivo suficiente',
    today: 'hoje dia diári(o|a|os|as)',
    add: `
      (adicion|acrescent|som|junt|bot)(a|e|ar) coloc(a|ar) coloque põe ponha
      inclu(i|a|ir)`,
    record: `
      (registr|regist|anot|apont|salv|confirm)(a|e|ar) marc(a|ar) marque
      lanç(a|ar) contabiliza`,
    drank: `
      bebi tomei tomad(o|a|os|as) bebido
      (acabei|acabo|terminei)-de-(beber|tomar) (estou|tô)-(bebendo|tomando)
      consumi ingeri`,
    took: 'feit(o|os|as) concluíd(o|os|as)',
    finished: 'terminei',
    start: `
      começ(a|ar|o|amos) comece inici(a|e|ar) abr(e|a|ir) arranca(|r)
      ativ(a|e|ar) lig(a|ar|ue) bora vamos hora pront(o|a)-(para|pra|pro)`,
    setting: 'depois antes durante após com',
    link: 'o a os as meu(|s) minha(|s) de d do da dos das este esta desta',
    filler: `
      eu me mim já agora agorinha mesmo aí aqui lá também tudo todo(|s)
      toda(|s) que ao no na em para pra pro por pel(o|a) quero queria gostaria
      preciso estou tô está estão foram manhã cedo tarde noite café-da-manhã
      pequeno-almoço almoço jantar há-pouco registro registo total app
      cronômetro cronómetro temporizador timer próxim(o|a) fazer rotina
      alimentares doses até`,
    article: 'um uma',
    and: 'e',
    point: 'vírgula ponto',
  },
  numbers: {
    0: 'zero',
    0.25: 'quarto(|s)',
    0.5: 'meio meia metade',
    2: 'dois duas',
    3: 'três',
    4: 'quatro',
    5: 'cinco',
    6: 'seis',
    7: 'sete',
    8: 'oito',
    9: 'nove',
    10: 'dez',
    11: 'onze',
    12: 'doze',
    13: 'treze',
    14: 'catorze quatorze',
    15: 'quinze',
    16: 'dez(e|a)sseis',
    17: 'dez(e|a)ssete',
    18: 'dezoito',
    19: 'dez(e|a)nove',
    20: 'vinte',
    30: 'trinta',
    40: 'quarenta',
    50: 'cinquenta',
    60: 'sessenta',
    70: 'setenta',
    80: 'oitenta',
    90: 'noventa',
    100: 'cem cento',
    200: 'duzentos',
    300: 'trezentos',
    400: 'quatrocentos',
    500: 'quinhentos',
    600: 'seiscentos',
    700: 'setecentos',
    800: 'oitocentos',
    900: 'novecentos',
    1000: 'mil',
  },
  units: {
    1: 'mililitro(|s)',
    10: 'centilitro(|s)',
    29.57: 'onça(|s)',
    100: 'decilitro(|s)',
    1000: 'litro(|s)',
  },
  containers: {
    250: 'cop(o|os|inho|inhos|ão) xícara(|s) caneca(|s) chávena(|s)',
    500: 'garraf(a|as|inha|inhas)',
  },
};
