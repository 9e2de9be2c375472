import almondFlaxBread from './almond-flax-bread.json';
import almondFlourPancakes from './almond-flour-pancakes.json';
import almondSchnitzel from './almond-schnitzel.json';
import appleBuckwheatPorridge from './apple-buckwheat-porridge.json';
import arrozConPollo from './arroz-con-pollo.json';
import asparagusHerbOmelet from './asparagus-herb-omelet.json';
import beefStroganoff from './beef-stroganoff.json';
import berryWalnutYogurtBowl from './berry-walnut-yogurt-bowl.json';
import bigos from './bigos.json';
import buckwheatGalettes from './buckwheat-galettes.json';
import cacikCrunchyVegetables from './cacik-crunchy-vegetables.json';
import cardamomMilletPorridge from './cardamom-millet-porridge.json';
import cauliflowerEggFriedRice from './cauliflower-egg-fried-rice.json';
import chickenCapreseBake from './chicken-caprese-bake.json';
import chickenLarb from './chicken-larb.json';
import chickenPipianVerde from './chicken-pipian-verde.json';
import chickenQuinoaTabbouleh from './chicken-quinoa-tabbouleh.json';
import chickenSkewersMilletPilaf from './chicken-skewers-millet-pilaf.json';
import chickenSpinachFrittata from './chicken-spinach-frittata.json';
import chiliGarlicEdamame from './chili-garlic-edamame.json';
import chiliLimePumpkinSeeds from './chili-lime-pumpkin-seeds.json';
import chlodnik from './chlodnik.json';
import cilbir from './cilbir.json';
import cocoaAvocadoMousse from './cocoa-avocado-mousse.json';
import coconutChiaPudding from './coconut-chia-pudding.json';
import coconutEggCurry from './coconut-egg-curry.json';
import coconutRooibosChai from './coconut-rooibos-chai.json';
import codGomesDeSa from './cod-gomes-de-sa.json';
import cottageCheesePeachPecans from './cottage-cheese-peach-pecans.json';
import cucumberAvocadoSoup from './cucumber-avocado-soup.json';
import eggsBakedInAvocado from './eggs-baked-in-avocado.json';
import flaxHempPorridge from './flax-hemp-porridge.json';
import gambasAlAjillo from './gambas-al-ajillo.json';
import gingerBeefBroccoli from './ginger-beef-broccoli.json';
import gingerPorkCabbage from './ginger-pork-cabbage.json';
import goatCheeseStuffedMushrooms from './goat-cheese-stuffed-mushrooms.json';
import greenKefirSmoothie from './green-kefir-smoothie.json';
import guacamoleRadishes from './guacamole-radishes.json';
import hanoiTurmericDillFish from './hanoi-turmeric-dill-fish.json';
import hazelnutPecanGranola from './hazelnut-pecan-granola.json';
import huevosALaMexicana from './huevos-a-la-mexicana.json';
import hummusCarrotSticks from './hummus-carrot-sticks.json';
import karniyarik from './karniyarik.json';
import lambKofte from './lamb-kofte.json';
import lambSaag from './lamb-saag.json';
import lemonDillSalmon from './lemon-dill-salmon.json';
import lemongrassPorkPickledDaikon from './lemongrass-pork-pickled-daikon.json';
import menemen from './menemen.json';
import mochaChiaPots from './mocha-chia-pots.json';
import moqueca from './moqueca.json';
import musselsLeekFennel from './mussels-leek-fennel.json';
import orangeFennelOliveSalad from './orange-fennel-olive-salad.json';
import oyakodon from './oyakodon.json';
import padKraPao from './pad-kra-pao.json';
import paprikaBeefGoulash from './paprika-beef-goulash.json';
import polishCabbageRolls from './polish-cabbage-rolls.json';
import ricottaHotcakesPear from './ricotta-hotcakes-pear.json';
import rosemaryChickenTrayBake from './rosemary-chicken-tray-bake.json';
import rosemaryRoastedAlmonds from './rosemary-roasted-almonds.json';
import saladeNicoise from './salade-nicoise.json';
import salmonOchazuke from './salmon-ochazuke.json';
import saltGrilledMackerel from './salt-grilled-mackerel.json';
import sardinePateCucumber from './sardine-pate-cucumber.json';
import scallopsBrusselsSprouts from './scallops-brussels-sprouts.json';
import sevilleChickpeasSpinach from './seville-chickpeas-spinach.json';
import smokyEggplantDip from './smoky-eggplant-dip.json';
import spanishTortilla from './spanish-tortilla.json';
import steakTagliata from './steak-tagliata.json';
import strawberryKefirLassi from './strawberry-kefir-lassi.json';
import swedishMeatballs from './swedish-meatballs.json';
import swedishSeedCrispbread from './swedish-seed-crispbread.json';
import sweetPotatoHash from './sweet-potato-hash.json';
import tamariTofuShiitake from './tamari-tofu-shiitake.json';
import thaiChickenSquashCurry from './thai-chicken-squash-curry.json';
import tomKhaGai from './tom-kha-gai.json';
import troutAmandine from './trout-amandine.json';
import turkeyBlackBeanChili from './turkey-black-bean-chili.json';
import turkeyCutletsPiperade from './turkey-cutlets-piperade.json';
import turkeyFennelPatties from './turkey-fennel-patties.json';
import turkishRedLentilSoup from './turkish-red-lentil-soup.json';
import turmericTofuScramble from './turmeric-tofu-scramble.json';
import tuscanTunaWhiteBeanSalad from './tuscan-tuna-white-bean-salad.json';
import vietnameseTofuTomatoSauce from './vietnamese-tofu-tomato-sauce.json';
import walnutCrustedCod from './walnut-crusted-cod.json';
import warmLentilBeetSalad from './warm-lentil-beet-salad.json';
import zucchiniNoodlesBeefRagu from './zucchini-noodles-beef-ragu.json';

export const recipeFiles = [
  almondFlaxBread,
  almondFlourPancakes,
  almondSchnitzel,
  appleBuckwheatPorridge,
  arrozConPollo,
  asparagusHerbOmelet,
  beefStroganoff,
  berryWalnutYogurtBowl,
  bigos,
  buckwheatGalettes,
  cacikCrunchyVegetables,
  cardamomMilletPorridge,
  cauliflowerEggFriedRice,
  chickenCapreseBake,
  chickenLarb,
  chickenPipianVerde,
  chickenQuinoaTabbouleh,
  chickenSkewersMilletPilaf,
  chickenSpinachFrittata,
  chiliGarlicEdamame,
  chiliLimePumpkinSeeds,
  chlodnik,
  cilbir,
  cocoaAvocadoMousse,
  coconutChiaPudding,
  coconutEggCurry,
  coconutRooibosChai,
  codGomesDeSa,
  cottageCheesePeachPecans,
  cucumberAvocadoSoup,
  eggsBakedInAvocado,
  flaxHempPorridge,
  gambasAlAjillo,
  gingerBeefBroccoli,
  gingerPorkCabbage,
  goatCheeseStuffedMushrooms,
  greenKefirSmoothie,
  guacamoleRadishes,
  hanoiTurmericDillFish,
  hazelnutPecanGranola,
  huevosALaMexicana,
  hummusCarrotSticks,
  karniyarik,
  lambKofte,
  lambSaag,
  lemonDillSalmon,
  lemongrassPorkPickledDaikon,
  menemen,
  mochaChiaPots,
  moqueca,
  musselsLeekFennel,
  orangeFennelOliveSalad,
  oyakodon,
  padKraPao,
  paprikaBeefGoulash,
  polishCabbageRolls,
  ricottaHotcakesPear,
  rosemaryChickenTrayBake,
  rosemaryRoastedAlmonds,
  saladeNicoise,
  salmonOchazuke,
  saltGrilledMackerel,
  sardinePateCucumber,
  scallopsBrusselsSprouts,
  sevilleChickpeasSpinach,
  smokyEggplantDip,
  spanishTortilla,
  steakTagliata,
  strawberryKefirLassi,
  swedishMeatballs,
  swedishSeedCrispbread,
  sweetPotatoHash,
  tamariTofuShiitake,
  thaiChickenSquashCurry,
  tomKhaGai,
  troutAmandine,
  turkeyBlackBeanChili,
  turkeyCutletsPiperade,
  turkeyFennelPatties,
  turkishRedLentilSoup,
  turmericTofuScramble,
  tuscanTunaWhiteBeanSalad,
  vietnameseTofuTomatoSauce,
  walnutCrustedCod,
  warmLentilBeetSalad,
  zucchiniNoodlesBeefRagu,
];
