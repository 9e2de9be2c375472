import { fireEvent, screen, within } from 'expo-router/testing-library';
import { listHabits, setHabitArchived } from '@/db/habits';
import { habitChecks, supplementDoses } from '@/db/schema';
import { addSupplement, listSupplements, markDose } from '@/db/supplements';
import { launch } from '../support/launch';
import { aSupplement, storeHabit } from '../support/tracking';
import { answer, control, pick, tap, type } from '../support/user';

const tickOf = (day) =>
  within(screen.getByLabelText(day)).getByRole('checkbox');

describe('a supplement', () => {
  const vitamin = {
    name: 'Vitamin D3',
    amount: 12.5,
    unit: 'mcg',
    kind: 'vitamin',
  };
  const oil = {
    name: 'Olive oil',
    amount: null,
    unit: null,
    kind: 'ingredient',
  };

  function given({ db, photos }) {
    const id = addSupplement(
      db,
      aSupplement({ nutrients: [vitamin, oil], photoUri: 'label.jpg' }),
    );
    markDose(db, id, '2027-01-06', new Date());
    photos.kept.add('label.jpg');
  }

  it('is saved with its dose, days and time', async () => {
    const { db } = await launch('/supplements/new');
    await type('Name', 'Zinc');
    await type('Dose (optional)', '1 tablet');
    await tap('Sunday');
    await pick(/^Reminder time/, '2027-01-07T21:30');
    await tap('Save');

    expect(listSupplements(db)).toMatchObject([
      {
        name: 'Zinc',
        dose: '1 tablet',
        days: [1, 2, 3, 4, 5, 6],
        time: '21:30',
      },
    ]);
  });

  it('takes nutrient rows with and without an amount', async () => {
    const { db } = await launch('/supplements/new');
    await type('Name', 'Vitamin D');
    await tap('Add a nutrient', 2);
    await type('Nutrient 1', 'Vitamin D3');
    await type('Nutrient 1, Amount', '12,5');
    await type('Nutrient 1, Unit', 'mcg');
    await tap('Nutrient 1, Ingredient');
    await tap('Vitamin');
    await type('Nutrient 2', 'Olive oil');
    await tap('Save');

    expect(listSupplements(db)[0].nutrients).toEqual([vitamin, oil]);
  });

  it('loses only the nutrient row that is removed', async () => {
    const { db, photos } = await launch('/supplements/1', { given });
    await tap('Remove nutrient 1');
    await tap('Save');

    expect(listSupplements(db)).toMatchObject([
      { nutrients: [oil], photoUri: 'label.jpg' },
    ]);
    expect(photos.kept).toContain('label.jpg');
  });

  it('is edited beside the not-medical-advice line', async () => {
    await launch('/supplements/new');

    expect(control(/not medical advice/)).toBeVisible();
  });

  it('can be ticked for a day over a week ago', async () => {
    await launch('/supplements', { given });
    await tap('Show earlier');
    fireEvent.press(tickOf('Dec 28, 2026'));

    expect(tickOf('Dec 28, 2026')).toBeChecked();
  });

  it('gets an unticked dose back with Undo', async () => {
    await launch('/supplements', { given });
    fireEvent.press(tickOf('Wednesday, January 6'));
    expect(tickOf('Wednesday, January 6')).not.toBeChecked();

    await tap('Undo');
    expect(tickOf('Wednesday, January 6')).toBeChecked();
  });

  it('is deleted with its doses and photo', async () => {
    const phone = await launch('/supplements/1', { given });
    await tap('Delete');
    await answer(phone, 'Delete');

    expect(listSupplements(phone.db)).toEqual([]);
    expect(phone.db.select().from(supplementDoses).all()).toEqual([]);
    expect(phone.photos.kept.size).toBe(0);
  });

  it('stays when the question is canceled', async () => {
    const phone = await launch('/supplements/1', { given });
    await tap('Delete');
    await answer(phone, 'Cancel');

    expect(listSupplements(phone.db)).toHaveLength(1);
  });
});

describe('a habit', () => {
  function given({ db }) {
    return storeHabit(db, { days: [1, 3, 5] }, [
      '2026-12-30',
      '2027-01-01',
      '2027-01-04',
    ]);
  }

  it('acceptance 6: checked on its last three days, has a streak of 3 on Tuesday', async () => {
    await launch('/habits', { given, now: '2027-01-05T09:00' });
    await tap(/^Walk, Mon, Wed, Fri/);

    expect(screen.getByLabelText('Current streak: 3')).toBeVisible();
  });

  it('keeps its best streak after a missed day', async () => {
    await launch('/habits/1', { given });

    expect(screen.getByLabelText('Current streak: 0')).toBeVisible();
    expect(screen.getByLabelText('Best streak: 3')).toBeVisible();
  });

  it('gets its streak back when the forgotten day is ticked', async () => {
    await launch('/habits', { given });
    fireEvent.press(tickOf('Wednesday, January 6'));
    await tap(/^Walk, Mon/);

    expect(screen.getByLabelText('Current streak: 4')).toBeVisible();
  });

  it('is due today, with its streak, once today’s weekday is added', async () => {
    await launch('/habits/1', { given, now: '2027-01-05T09:00' });
    await tap('Tuesday');
    await tap('Saturday');
    await tap('Save');

    expect(control('Walk, 3 in a row')).toBeVisible();
  });

  it.each([
    [' ', 'Fill this in to save.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
  ])('can’t be named "%s"', async (name, message) => {
    await launch('/habits/new');
    await type('Name', name);
    await tap('Save');

    expect(screen.getByText(message)).toBeVisible();
  });

  it('needs at least one day', async () => {
    await launch('/habits/1', { given });
    for (const day of ['Monday', 'Wednesday', 'Friday']) await tap(day);
    await tap('Save');

    expect(screen.getByText('Choose at least one day.')).toBeVisible();
  });

  it.each([
    ['Archive', [{ archived: true }], 3],
    ['Delete with history', [], 0],
    ['Cancel', [{ archived: false }], 3],
  ])('follows the answer "%s" to Delete', async (choice, habits, checks) => {
    const phone = await launch('/habits/1', { given });
    await tap('Delete');
    await answer(phone, choice);

    expect(listHabits(phone.db)).toMatchObject(habits);
    expect(phone.db.select().from(habitChecks).all()).toHaveLength(checks);
  });

  it('can be brought back from the archive', async () => {
    const { db } = await launch('/habits', {
      given: (phone) => setHabitArchived(phone.db, given(phone), true),
    });
    await tap(/^Walk, Mon/);
    await tap(/Bring it back/);

    expect(listHabits(db)).toMatchObject([{ archived: false }]);
  });
});
