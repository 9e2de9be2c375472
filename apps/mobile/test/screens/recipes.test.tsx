import { recipes } from '@lovage/content';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { launch } from '../support/launch';
import { control, open, tap, type } from '../support/user';

const frittata = '/recipe/chicken-spinach-frittata';

function listedTitles() {
  return screen
    .queryAllByLabelText(/ g protein/)
    .map((row) => row.props.accessibilityLabel.split(/, \d/)[0]);
}

describe('the list', () => {
  it('acceptance 1: lists only phase 1 recipes after onboarding with phase 1', async () => {
    await launch('/', { settings: null });
    for (const label of [
      'Continue',
      'I understand and accept',
      'Continue',
      'Get started',
      'Recipes',
    ])
      await tap(label);

    const phaseOne = recipes.filter(({ phases }) => phases.includes(1));
    expect(listedTitles().sort()).toEqual(
      phaseOne.map(({ title }) => title.en).sort(),
    );
  });

  it('acceptance 1: lists 86 once the phase filter is cleared', async () => {
    await launch('/recipes');
    await tap('Phase, 1 · Reset');
    await tap('All phases');

    expect(listedTitles()).toHaveLength(86);
  });

  it('searches as the user types', async () => {
    await launch('/recipes');
    await type('Recipe or ingredient', 'fritt');

    expect(listedTitles()).toEqual(['Chicken and spinach frittata']);
  });

  it('says how many matches other phases have', async () => {
    await launch('/recipes');
    await type('Recipe or ingredient', 'tofu');

    expect(
      screen.getByText('Other phases have 3 recipes that match.'),
    ).toBeVisible();
  });

  it('shows those matches in one tap', async () => {
    await launch('/recipes');
    await type('Recipe or ingredient', 'tofu');
    await tap('Show all phases');

    expect(listedTitles()).toHaveLength(3);
  });

  it('filters by favorites', async () => {
    await launch(frittata);
    await tap('Add to favorites');
    await tap('Back');
    await tap('Recipes');
    await tap('Favorites');

    expect(listedTitles()).toEqual(['Chicken and spinach frittata']);
  });

  it('filters by meal', async () => {
    await launch('/recipes');
    await tap('Meal, Any meal');
    await tap('Snack');

    expect(listedTitles()).toHaveLength(7);
  });

  it('follows a change of phase in Settings', async () => {
    await launch('/recipes');
    await open('/settings');
    await tap('Phase, 1 · Reset');
    await tap('2 · Build');
    await tap('Back');

    expect(screen.getByText('56 recipes')).toBeVisible();
  });
});

describe('scaling', () => {
  it('acceptance 2: shows 100 g of chicken for 2 servings', async () => {
    await launch(frittata);
    await tap('Fewer servings', 4);

    expect(screen.getByLabelText('100 g chicken breast')).toBeVisible();
  });

  it('shows the first amounts again after 4 → 0.5 → 4', async () => {
    await launch(frittata);
    await tap('Fewer servings', 7);
    await tap('More servings', 7);

    expect(screen.getByLabelText('150 g spinach')).toBeVisible();
  });

  it.each([
    ['Fewer servings', '½'],
    ['More servings', '12'],
  ])('stops "%s" at %s', async (button, servings) => {
    await launch(frittata);
    await tap(button, 17);

    expect(screen.getByLabelText(`Servings: ${servings}`)).toBeVisible();
  });

  it('scales the amounts under each step', async () => {
    await launch(frittata);
    await tap('Fewer servings', 4);

    expect(
      screen.getByText('¼ onion · 100 g chicken breast · 1 tbsp olive oil'),
    ).toBeVisible();
  });

  it('advises a larger pan at double the food', async () => {
    await launch(frittata);
    await tap('More servings', 8);

    expect(
      screen.getByText(/use a larger pan or cook in batches/),
    ).toBeVisible();
  });

  it('tells a screen reader the new servings', async () => {
    await launch(frittata);
    await tap('More servings');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Servings: 4½',
    );
  });

  it('uses the chosen units', async () => {
    await launch(frittata, { settings: { units: 'imperial' } });

    expect(screen.getByLabelText('7 oz chicken breast')).toBeVisible();
  });
});

describe('the protein boost', () => {
  it('acceptance 3: raises the chicken by 40% and leaves the spinach', async () => {
    await launch(frittata);
    await tap('More protein');

    expect(
      screen.getByLabelText(
        '280 g chicken breast, including 80 g from the boost',
      ),
    ).toBeVisible();
    expect(screen.getByLabelText('150 g spinach')).toBeVisible();
  });

  it('recomputes the protein a serving', async () => {
    await launch(frittata);
    await tap('More protein');

    expect(screen.getByLabelText('protein: 35 g')).toBeVisible();
  });

  it('repeats the caution about kidney disease', async () => {
    await launch(frittata);

    expect(
      screen.getByText(/If you have kidney disease, talk to a doctor/),
    ).toBeVisible();
  });

  it('is disabled, and says why, where no row is protein', async () => {
    await launch('/recipe/almond-flax-bread');

    expect(control('More protein')).toBeDisabled();
    expect(screen.getByText(/^No boost here/)).toBeVisible();
  });
});

describe('the detail', () => {
  it('lists allergens', async () => {
    await launch(frittata);

    expect(screen.getByText(/^Contains egg\./)).toBeVisible();
  });

  it('names the ingredients that put a recipe in a later phase', async () => {
    await launch('/recipe/oyakodon', { settings: { phase: 3 } });

    expect(
      screen.getByText(
        'This recipe starts in phase 4. Not yet in your phase: tamari.',
      ),
    ).toBeVisible();
  });

  it('says so when a link names no recipe', async () => {
    await launch('/recipe/constructor');

    expect(screen.getByText('This is no longer here')).toBeVisible();
  });
});
