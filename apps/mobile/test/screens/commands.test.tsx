import { sql } from 'drizzle-orm';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { waterTotalOn } from '@/db/log-entries';
import { addSupplement, markDose, supplementsDueOn } from '@/db/supplements';
import { useWorkoutStore } from '@/store/workout';
import { launch, wait } from '../support/launch';
import { aSupplement, storeHabit } from '../support/tracking';
import { control, tap, type } from '../support/user';

const today = '2027-01-07';

function oneOfTwoTaken({ db }) {
  markDose(db, addSupplement(db, aSupplement()), today, new Date());
  addSupplement(db, aSupplement({ name: 'Zinc' }));
  addSupplement(db, aSupplement({ name: 'Iron on Mondays', days: [1] }));
}

function taken({ db }) {
  return supplementsDueOn(db, today)
    .filter(({ isDone }) => isDone)
    .map(({ name }) => name);
}

async function say(phone, sentence) {
  await tap('Say a command');
  await act(async () => phone.speechToText.hear(sentence));
  await wait(0);
}

async function failToListen(phone, failure) {
  await tap('Say a command');
  await act(async () => phone.speechToText.fail(failure));
}

describe('the microphone', () => {
  it('acceptance 7: adds a glass of water to Today', async () => {
    await say(await launch(), 'add a glass of water');

    expect(control('Water: 250 of 2,000 ml')).toBeVisible();
  });

  it('shows what it heard and what it did', async () => {
    await say(await launch(), 'log 16 ounces of water');

    expect(
      screen.getByText('“log 16 ounces of water” Added 473 ml of water.'),
    ).toBeVisible();
  });

  it('undoes the water', async () => {
    await say(await launch(), 'two glasses of water');
    await tap('Undo');

    expect(control('Water: 0 of 2,000 ml')).toBeVisible();
  });

  it.each([
    ['log five litres of water', /from 50 to 2,000 ml/],
    ['how much water have I had', 'Your day so far'],
    ['did I take my supplements', 'Your day so far'],
    ["I didn't take my supplements", 'Didn’t catch that'],
    ['water the plants', 'Didn’t catch that'],
    ['set a timer for ten minutes', 'Didn’t catch that'],
    ['stop the workout', '“Start my workout”'],
  ])('stores nothing for "%s" and shows %s', async (sentence, shown) => {
    const phone = await launch('/', { given: oneOfTwoTaken });
    await say(phone, sentence);

    expect(screen.getByText(shown)).toBeVisible();
    expect(waterTotalOn(phone.db, today)).toBe(0);
    expect(taken(phone)).toEqual(['Vitamin D']);
  });

  it('marks each dose due today once', async () => {
    const phone = await launch('/', { given: oneOfTwoTaken });
    await say(phone, 'I took my supplements');
    await say(phone, 'I took my supplements');

    expect(taken(phone)).toEqual(['Vitamin D', 'Zinc']);
    expect(screen.getByText(/No supplements are left to mark/)).toBeVisible();
  });

  it('unmarks only the doses that it marked', async () => {
    const phone = await launch('/', { given: oneOfTwoTaken });
    await say(phone, 'I took my supplements');
    await tap('Undo');

    expect(taken(phone)).toEqual(['Vitamin D']);
  });

  it('starts the next workout', async () => {
    await say(await launch(), 'start my workout');

    expect(control('Pause')).toBeVisible();
  });

  it('sums up the day, with the notice', async () => {
    const given = (phone) => {
      oneOfTwoTaken(phone);
      storeHabit(phone.db, {}, [today]);
    };
    await say(await launch('/', { given }), 'how is my day going');

    expect(control('Supplements, Still to come: Zinc, 1 of 2')).toBeVisible();
    expect(control('Habits, 1 of 1')).toBeVisible();
    expect(control(/not medical advice/i)).toBeVisible();
  });

  it('says so when the save fails', async () => {
    const phone = await launch();
    phone.db.run(sql`PRAGMA query_only = ON`);
    await say(phone, 'add a glass of water');

    expect(screen.getByText(/Couldn’t save that/)).toBeVisible();
  });

  it('listens again after a miss', async () => {
    const phone = await launch();
    await say(phone, '');
    await tap('Try again');

    expect(phone.speechToText.session.locale).toBe('en-US');
  });

  it('stops listening when closed', async () => {
    const { speechToText } = await launch();
    await tap('Say a command');
    await tap('Close');

    expect(speechToText.session).toBeNull();
  });

  it('stops listening when a link opens another screen', async () => {
    const { speechToText } = await launch();
    await tap('Say a command');
    await act(async () => router.navigate('/supplements'));

    expect(speechToText.session).toBeNull();
  });

  it('links to the phone’s settings when it is denied', async () => {
    const phone = await launch();
    await failToListen(phone, 'denied');
    await tap(/Open phone settings/);

    expect(phone.device.hasOpenedSettings).toBe(true);
  });

  it('offers to download a missing language', async () => {
    const phone = await launch();
    await failToListen(phone, 'needsModel');
    await tap(/Download the language/);

    expect(phone.speechToText.downloads).toEqual(['en-US']);
  });

  it('says so when the download fails', async () => {
    const phone = await launch();
    phone.speechToText.canDownload = false;
    await failToListen(phone, 'needsModel');
    await tap(/Download the language/);

    expect(screen.getByText(/couldn’t download it/)).toBeVisible();
  });
});

describe('the voice language', () => {
  it('can be one that the app isn’t translated into', async () => {
    const phone = await launch('/settings');
    await tap('Voice language, Same as the app');
    await tap('Čeština');
    await tap('Back');
    await say(phone, 'Přidej sklenici vody');

    expect(waterTotalOn(phone.db, today)).toBe(250);
  });

  it('can follow the app again', async () => {
    const { speechToText } = await launch('/settings', {
      settings: { voiceLang: 'cs' },
    });
    await tap('Voice language, Čeština');
    await tap('Same as the app');
    await tap('Back');
    await tap('Say a command');

    expect(speechToText.session.locale).toBe('en-US');
  });
});

describe('a typed command', () => {
  it('works where speech can’t be recognized on the phone', async () => {
    const phone = await launch();
    await failToListen(phone, 'unavailable');
    await tap('Type a command');
    await type('Command', 'half a litre of water');
    await tap('Run', 2);

    expect(waterTotalOn(phone.db, today)).toBe(500);
  });

  it.each([
    ['Didn’t catch that', 'water the plants'],
    [/from 50 to 2,000 ml/, 'log five litres of water'],
    ['Use at most 200 characters.', 'a'.repeat(201)],
  ])('stays in its box after "%s"', async (message, text) => {
    await launch('/command');
    await type('Command', text);
    await tap('Run');

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText('Command')).toHaveDisplayValue(text);
  });
});

describe('a link', () => {
  it.each(['logWater', 'markSupplementsTaken', 'startWorkout', 'listen'])(
    'does nothing by itself with kind=%s',
    async (kind) => {
      const phone = await launch(`/command?kind=${kind}`, {
        given: oneOfTwoTaken,
      });

      expect(waterTotalOn(phone.db, today)).toBe(0);
      expect(taken(phone)).toEqual(['Vitamin D']);
      expect(useWorkoutStore.getState().run).toBeNull();
      expect(phone.speechToText.session).toBeNull();
    },
  );

  it('logs water after one confirming tap', async () => {
    await launch('/command?kind=logWater&ml=300');
    await tap('Confirm');

    expect(control('Water: 300 of 2,000 ml')).toBeVisible();
  });

  it('starts the workout after one confirming tap', async () => {
    await launch('/command?kind=startWorkout');
    await tap('Confirm');

    expect(control('Pause')).toBeVisible();
  });

  it.each(['/command?kind=daySummary', '/day-summary'])(
    'to %s shows nothing before the notice is accepted',
    async (url) => {
      await launch(url, { settings: null });

      expect(screen).toHavePathname('/welcome');
    },
  );
});
