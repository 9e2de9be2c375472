import type { PhraseTable } from '../phrase-table';

export const es: PhraseTable = {
  examples: {
    logWater: 'Añade un vaso de agua',
    markSupplementsTaken: 'Ya tomé mis suplementos',
    startWorkout: 'Empieza el entrenamiento',
    daySummary: '¿Cómo va mi día?',
  },
  words: {
    refusal: `
      no nunca ni sin mañana ayer anoche luego excepto excepción salvo menos
      tengo-que voy-a a-la-una un(os|as)-(vasos|botellas) qué-día tomó bebió
      se-(ha|han) té a-las por-día cada-día (agua|litros|vasos)-al-día
      vitaminas-a clima qué-tiempo qué-hora inici(a|ar)-sesión una-hora`,
    question: `
      cuánt(o|a|os|as) cuál(|es) cuándo dónde cómo
      como-(va|van|voy|vamos|llevo|estoy|está|ando|fue|ha|me|he|lo) qué
      que-tal dime dame muestra(|me) muéstrame mostrar(|me) enséñame
      decir(|me) dices cuéntame ver saber léeme si`,
    opener: 'que es están está para',
    greeting: 'oye hola bueno vale pues venga eh sí gracias buenos-días',
    request: `
      por-favor porfa puedes podrías puede podría podés podemos
      me-(anotas|apuntas|registras|marcas|añades|agregas|pones|sumas)
      si-puedes me-haces-el-favor hazme-el-favor me-ayudas porfavor porfis
      serías-tan-amable te-importa(|ría) me-(puedes|podrías)`,
    water: 'agua agüita hidratación otra-(agua|agüita)',
    waterDetail: `
      otr(o|a|os|as) más poco poquito algo unos unas aproximadamente alrededor
      cerca más-o-menos gran grande(|s) pequeñ(o|a|os|as) enter(o|a) fría
      fresca tibia caliente natural mineral (con|sin)-gas grifo filtrada
      consumo ingesta con-(limón|hielo) sola pura simple helada fresquita buen
      completo extra adicional median(o|a) lleno buen(os|a|as) enter(os|as)
      llenos completa exactamente templada embotellada purificada potable
      al-tiempo aprox adicionales`,
    supplements: `
      suplemento(|s) suplementación complementos vitaminas pastillas cápsulas
      píldoras comprimidos suples`,
    workout: `
      entrenamiento entreno entrenar entrenemos ejercicio(|s) ejercitarme
      rutina sesión workout a-entrenar
      pon(|me)-(el|mi)-(entrenamiento|entreno) entrenamos deporte gimnasia
      pesas cardio yoga pilates estiramientos
      (entrenamiento|rutina|sesión)-de-fuerza entrenar-ya`,
    summary: `
      resumen resume resúmeme resumir(|me) progreso(|s) balance informe
      reporte estado estadísticas avance(|s) repaso
      como-(voy|vamos|estoy|ando) ponme-al-día recapitula resultados panorama
      recuento situación`,
    progress: `
      va van voy vamos llevo ido yendo falta(|n) queda(|n) meta objetivo
      suficiente haciendo jornada cumplido logrado`,
    today: 'hoy día diari(o|a|os|as)',
    add: `
      añad(e|ir|a|irme) añáde(me|le) agreg(a|ar|ue|á) agréga(me|le)
      sum(a|ar|e|á) súma(me|le) mete me-(añades|agregas|pones|sumas)
      pon(|er|ga|le) incluye incluir carga ingresa (agrega|suma)rme añadas
      agregues sumes introduce poné ponerme añadid(o|a) métele cuenta`,
    record: `
      (regístra|anóta|apúnta|márca)(me|lo|la|los|las) marc(a|ar|á) marque
      tacha confirma me-(anotas|apuntas|registras|marcas)
      (anot|registr|apunt)es marques pon-que contabiliza deja-constancia
      señala tilda registrad(o|os) anotad(o|os) da-por marcad(os|as)
      deja-marcad(os|as) deja-(anotado|registrado)
      (anot|registr|apunt|marc)arl(o|os|as) checa chequea palomea escribe
      dejar-constancia tachar confirmar (registr|anot|apunt)(a|ar|e|á|arme)
      guarda-que`,
    drank: `
      bebí tomé bebid(o|os) tomad(o|a|os|as)
      (acabo|acabé|terminé)-de-(beber|tomar)(|me) estoy-(bebiendo|tomando)
      consumí me-eché ingerido ingerí consumido tomándome bebiéndome bebidas
      tragué tragado acabo-de-ingerir me-zampé
      que-(|ya-)me-(bebí|tomé|he-bebido|he-tomado) que-ya-(bebí|tomé)`,
    took: `
      list(os|as) hech(o|os|as) completad(o|os|as) ya-están complet(os|as)
      cumplí`,
    finished: `
      terminé terminado acabé acabo-de-terminar(|me) llevo-bebidos
      llevo-(un|una)`,
    start: `
      empiez(a|o) empez(ar|amos|á) empecemos empiece comienz(a|o)
      comenz(ar|amos) comencemos comience inici(a|ar|e|o|emos|amos)
      arranc(a|ar|amos) arranquemos abre abrir activa(|r) lanza
      pon(|er)-en-marcha vamos-a hora a-entrenar entrenemos hagamos
      list(o|a)-para pon-el-(temporizador|cronómetro) es-hora dale da-inicio
      dar-inicio a-darle ponte-a lanzar iniciá arrancá comenzá empezando
      pongámonos-a toca pon(|me)-(el|mi)-(entrenamiento|entreno) en-marcha
      echa-a-andar entrenamos inici(a|ar)-sesión-de arranque abrí ábreme
      prende enciende momento-de preparad(o|a)-para manos-a-la-obra
      entrenar-ya`,
    now: 'ahora ahorita',
    preposition: 'después antes durante tras',
    circumstance: `
      esta-(noche|tarde) en-(el|la)-(gimnasio|oficina|trabajo|coche) en-casa
      en-ayunas al-(despertar|despertarme|levantarme)`,
    with: 'con',
    link: 'el la los las mi mis de del este esta',
    filler: `
      yo me he lo ya mismo recién justo también todo(|s) toda(|s) a al en por
      como quiero quisiera gustaría necesito estoy (esta|la)-mañana tarde
      noche mediodía desayuno almuerzo comida cena comer
      hace-un-(rato|momento) registro total contador app temporizador
      cronómetro siguiente próxim(o|a) hacer listo alimenticios dosis
      pendientes tocaban rápido matutin(o|os|as) hasta acá aquí favor
      nuev(o|a) a-mi-cuenta aplicación temprano hace-poco por-fin
      correspondientes programad(o|a|os|as) habituales nutricionales toma
      tomas plan reloj crono ayúdame apenas nos hazme haz en-total por-cierto
      hace-(nada|rato|un-ratito) nomás rápidamente deseo estamos merienda
      nocturn(o|os|as) físico(|s) programa historial seguimiento conteo
      bitácora otra-vez de-nuevo sido dietéticos hace-una-hora`,
    article: 'un una llevo-(un|una)',
    and: 'y',
    each: 'cada-un(o|a)',
    point: 'coma punto',
  },
  numbers: {
    0: 'cero',
    0.25: 'cuarto(|s)',
    0.5: 'medio media mitad',
    1: 'uno',
    2: 'dos par-de',
    3: 'tres',
    4: 'cuatro',
    5: 'cinco',
    6: 'seis',
    7: 'siete',
    8: 'ocho',
    9: 'nueve',
    10: 'diez',
    11: 'once',
    12: 'doce',
    13: 'trece',
    14: 'catorce',
    15: 'quince',
    16: 'dieciséis',
    17: 'diecisiete',
    18: 'dieciocho',
    19: 'diecinueve',
    20: 'veinte veinti',
    30: 'treinta',
    40: 'cuarenta',
    50: 'cincuenta',
    60: 'sesenta',
    70: 'setenta',
    80: 'ochenta',
    90: 'noventa',
    100: 'cien ciento',
    200: 'doscient(os|as)',
    300: 'trescient(os|as)',
    400: 'cuatrocient(os|as)',
    500: 'quinient(os|as)',
    600: 'seiscient(os|as)',
    700: 'setecient(os|as)',
    800: 'ochocient(os|as)',
    900: 'novecient(os|as)',
    1000: 'mil',
  },
  units: {
    1: 'mililitro(|s)',
    10: 'centilitro(|s)',
    29.57: 'onza(|s)(|-líquidas)',
    100: 'decilitro(|s)',
    1000: 'litro(|s) litrito(|s)',
  },
  containers: {
    250: `
      vas(o|os|ito|itos) taza(|s) vasazo vasote tacita(|s) otra-(agua|agüita)
      (primer|segundo|tercer|quinto|sexto)-vaso`,
    500: `
      botell(a|as|ita|itas|ín|ines) botella-llena termo
      (primera|segunda|tercera)-botella`,
  },
};
