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
      umas-garrafas que-dia às por-dia todo-dia vitaminas-(a|e) mais-tarde
      tempo-hoje previsão que-horas inici(a|ar)-sessão uma-hora`,
    question: `
      quant(o|a|os|as) qual quais quando onde o-que será
      como-(está|estão|estou|tá|tô|vai|foi|anda|ando|é|eu|me) mostr(a|e|ar)
      diz diga dizer fala dá dê dar ver saber se`,
    opener: 'como para',
    greeting: 'oi olá ei bom então pronto sim obrigad(o|a) bom-dia',
    request: `
      por-favor (se-faz|faz)-favor por-gentileza pode(|s|ria|rias|mos) podia
      consegue(|s) dá-(para|pra) será-que-(|você-)(pode|podes|poderia|dá)`,
    water: 'água aguinha hidratação dágua mais-uma-(água|aguinha)',
    waterDetail: `
      outr(o|a|os|as) mais pouco pouquinho uns umas cerca aproximadamente
      mais-ou-menos grande(|s) pequen(o|a) chei(o|a|os) inteir(o|a) gelada
      fria fresca morna natural mineral filtrada (com|sem)-gás torneira
      consumo ingestão com-(limão|gelo) pura geladinha quente extra médi(o|a)
      tipo bons boa(|s) belo pequen(os|as) cheias inteir(os|as) exatamente
      em-torno por-volta potável normal`,
    supplements: `
      suplemento(|s) suplementação vitaminas comprimidos cápsulas pílulas
      (suplementos|vitaminas)-(ok|em-dia) remédios`,
    workout: `
      treino treinamento treinar exercício(|s) exercitar malhar malhação
      sessão workout ginástica atividade-física musculação cardio (i|y)oga
      pilates alongamento(|s) treino-de-força
      (põe|bota|coloca)-(o|meu|o-meu)-treino`,
    summary: `
      resum(o|e|a|ir) progresso balanço relatório status panorama estatísticas
      situação como-(|eu-)(estou|tô|vou|fui) visão-geral desempenho resultados
      apanhado evolução andamento me-atualiza resuminho`,
    progress: `
      indo correr saindo falta(|m) meta objetivo suficiente bati atingi fiz`,
    today: 'hoje dia diári(o|a|os|as)',
    add: `
      (adicion|acrescent|som|junt|bot)(a|e|ar) coloc(a|ar) coloque põe ponha
      inclu(i|a|ir) cont(a|e) guard(a|e|ar)`,
    record: `
      (registr|regist|anot|apont|salv|confirm)(a|e|ar) marc(a|ar) marque
      lanç(a|ar) contabiliza d(á|ar)-baixa-n(os|as) insere insira inserir
      lance assinal(a|e|ar) comput(a|e) marcad(os|as)
      deixa-(anotado|registrado) escrev(e|a) contabiliz(e|ar) dá-(|um-)check
      checa tica`,
    drank: `
      bebi tomei tomad(o|a|os|as) bebido
      (acabei|acabo|terminei)-de-(beber|tomar) (estou|tô)-(bebendo|tomando)
      consumi ingeri virei mandei engoli ingerid(o|os|as) acabei-de-virar
      acabei-(agora|mesmo)-de-(beber|tomar) mandei-(para|pra)-dentro`,
    took: `
      feit(o|os|as) concluíd(o|os|as) (suplementos|vitaminas)-(ok|em-dia)`,
    finished: 'terminei esvaziei matei acabei',
    start: `
      começ(a|ar|o|amos) comece inici(a|e|ar) abr(e|a|ir) arranca(|r)
      ativ(a|e|ar) lig(a|ar|ue) bora vamos hora pront(o|a)-(para|pra|pro)
      d(á|ê|ar)-(início|play|start) partiu começando iniciando solta dispara
      aciona põe-a-contar vamo inici(a|ar)-sessão-de a-contar comecemos
      arranque dispare acione preparad(o|a) lança-o manda-ver inici(o|amos)
      (põe|bota|coloca)-(o|meu|o-meu)-treino`,
    now: 'agora',
    preposition: 'depois antes durante após',
    circumstance: `
      (à|esta|essa)-noite n(a|o)-(academia|ginásio|trabalho|escritório|carro)
      em-casa em-jejum ao-acordar`,
    with: 'com',
    link: 'o a os as meu(|s) minha(|s) de d do da dos das este esta desta',
    filler: `
      eu me mim já agorinha mesmo aí aqui lá também tudo todo(|s) toda(|s) que
      ao no na em pra pro por pel(o|a) quero queria gostaria preciso estou tô
      está estão foram manhã cedo tarde noite café-da-manhã pequeno-almoço
      almoço jantar há-pouco registro registo total app cronômetro cronómetro
      temporizador timer próxim(o|a) fazer rotina alimentares doses até você
      tá na-(|minha-)conta que-eu pouco-tempo há-bocado aplicativo aplicação
      nov(o|a) certinho direitinho programad(o|os) pendentes habituais plano
      contador relógio esse essa gente né aliás finalmente rapidinho
      físic(o|a) a-toma faz faça deixa no-total põe-o-(cronómetro|cronômetro)
      a-propósito de-novo outra-vez novamente faz-pouco recentemente
      rapidamente lanche meio-dia matina(l|is) noturn(o|os) físicos programa
      histórico controle contagem acompanhamento ajuda estamos sendo são
      há-uma-hora`,
    article: 'um uma',
    and: 'e',
    each: 'cada',
    point: 'vírgula ponto',
  },
  numbers: {
    0: 'zero',
    0.25: 'quarto(|s)',
    0.5: 'meio meia metade',
    2: 'dois duas par-de',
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
    1000: 'litro(|s) litrinho',
  },
  containers: {
    250: `
      cop(o|os|inho|inhos|ão) xícara(|s) caneca(|s) chávena(|s)
      mais-uma-(água|aguinha)
      (primeiro|segundo|terceiro|quarto|quinto|sexto)-copo`,
    500: 'garraf(a|as|inha|inhas) squeeze (primeira|segunda|terceira)-garrafa',
  },
};
