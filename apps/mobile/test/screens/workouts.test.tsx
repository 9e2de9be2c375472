import { workoutSessions } from '@lovage/content/wellness';
import { sql } from 'drizzle-orm';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { addWorkoutLog, listWorkoutLogs } from '@/db/workout-logs';
import { startWorkout } from '@/hooks/workouts/start-workout';
import { launch, returnAfter, wait } from '../support/launch';
import { answer, control, tap } from '../support/user';

/** It takes 620 s, and opens with 40 s each of Easy march and Hip circles. */
const firstSession = 'week-1-day-1';

const logsOn = ({ db }) => listWorkoutLogs(db, firstSession);

function withSessionsDone(count) {
  return {
    given({ db }) {
      for (const { id } of workoutSessions.slice(0, count)) {
        addWorkoutLog(db, {
          sessionId: id,
          completedAt: '2027-01-05T12:00:00.000Z',
          date: '2027-01-05',
          durationSec: 600,
        });
      }
    },
  };
}

async function startFirstSession() {
  const phone = await launch('/workouts');
  await tap('Start next session');
  return phone;
}

function expectExercise(name, timeLeft) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(timeLeft);
}

describe('the program', () => {
  it('shows what is done and what is next', async () => {
    await launch('/workouts', withSessionsDone(1));

    expect(control('First steps, 10 min, Done')).toBeOnTheScreen();
    expect(control('Meet your core, 10 min, Up next')).toBeOnTheScreen();
  });

  it('starts the next session', async () => {
    await launch('/workouts', withSessionsDone(3));
    await tap('Start next session');

    expect(screen).toHavePathname('/workouts/week-2-day-1');
    expect(control('Pause')).toBeOnTheScreen();
  });

  it('can be repeated after its last session', async () => {
    const phone = await launch('/workouts', withSessionsDone(12));
    await tap('Repeat the program');
    await returnAfter(phone, 620);
    await tap('Continue');

    expect(screen.getByText('Sessions done: 1 of 12')).toBeOnTheScreen();
  });
});

describe('a session’s overview', () => {
  it('is all that a link opens', async () => {
    const phone = await launch(`/workouts/${firstSession}?start=true`);
    await returnAfter(phone, 3600);

    expect(control('Start')).toBeOnTheScreen();
    expect(logsOn(phone)).toEqual([]);
  });

  it('says so when a link names no session', async () => {
    await launch('/workouts/week-9');

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });

  it('gives way to the player, which ends back at the program', async () => {
    const phone = await launch('/workouts');
    await tap(/^First steps/);
    await tap('Start');
    await returnAfter(phone, 620);
    await tap('Continue');

    expect(screen).toHavePathname('/workouts');
  });

  it('deletes a logged session', async () => {
    const phone = await launch(
      `/workouts/${firstSession}`,
      withSessionsDone(1),
    );
    await tap('Delete the session on Jan 5, 2027');

    expect(logsOn(phone)).toEqual([]);
  });

  it('brings a deleted session back with Undo', async () => {
    const phone = await launch(
      `/workouts/${firstSession}`,
      withSessionsDone(1),
    );
    await tap('Delete the session on Jan 5, 2027');
    await tap('Undo');

    expect(logsOn(phone)).toMatchObject([{ id: 1, durationSec: 600 }]);
  });
});

describe('the player', () => {
  it('counts down and says what is coming', async () => {
    await startFirstSession();
    await wait(5);

    expectExercise('Easy march', '0:35');
    expect(screen.getByText('Next: Hip circles')).toBeOnTheScreen();
  });

  it('chimes, vibrates and announces at the start and at each change', async () => {
    const announce = jest
      .mocked(AccessibilityInfo.announceForAccessibility)
      .mockClear();
    const { audio, device } = await startFirstSession();
    await wait(20);
    await wait(20);

    expect(audio.chimes).toBe(2);
    expect(device.vibrations).toEqual(['alert', 'alert']);
    expect(announce.mock.calls).toEqual([['Easy march'], ['Hip circles']]);
  });

  it('explains the next exercise during a rest', async () => {
    const phone = await startFirstSession();
    await returnAfter(phone, 150);

    expect(screen.getByText(/rise onto your toes/)).toBeOnTheScreen();
  });

  it('is at the right interval after ten minutes in the background', async () => {
    const phone = await startFirstSession();
    await wait(5);
    await returnAfter(phone, 600);

    expectExercise('Side stretch', '0:15');
  });

  it('stays paused through ten minutes in the background', async () => {
    const phone = await startFirstSession();
    await wait(5);
    await tap('Pause');
    await returnAfter(phone, 600);

    expectExercise('Easy march', '0:35');
  });

  it('skips to the next exercise', async () => {
    await startFirstSession();
    await wait(5);
    await tap('Skip');

    expectExercise('Hip circles', '0:40');
  });

  it('resumes the session under way when told to start another', async () => {
    await startFirstSession();
    await tap('Skip');
    await tap('Pause');
    await tap(/not medical advice/);
    act(() => startWorkout(workoutSessions[5]));
    await wait(5);

    expect(screen).toHavePathname(`/workouts/${firstSession}`);
    expectExercise('Hip circles', '0:35');
  });

  it('keeps the screen awake until the session ends', async () => {
    const phone = await startFirstSession();
    expect(phone.device.isKeptAwake).toBe(true);

    await returnAfter(phone, 620);
    expect(phone.device.isKeptAwake).toBe(false);
  });
});

describe('finishing', () => {
  it('logs the session once, without the time past its end', async () => {
    const phone = await startFirstSession();
    await returnAfter(phone, 3600);
    await returnAfter(phone, 3600);

    expect(logsOn(phone)).toMatchObject([
      {
        durationSec: 620,
        completedAt: new Date('2027-01-07T09:10:20').toISOString(),
      },
    ]);
  });

  it('counts neither pauses nor skipped time', async () => {
    const phone = await startFirstSession();
    await wait(10);
    await tap('Skip');
    await tap('Pause');
    await returnAfter(phone, 300);
    await tap('Resume');
    await returnAfter(phone, 580);

    expect(screen.getByText('9:50')).toBeOnTheScreen();
    expect(logsOn(phone)).toMatchObject([{ durationSec: 590 }]);
  });

  it('follows from skipping the last exercise', async () => {
    const phone = await startFirstSession();
    await returnAfter(phone, 600);
    await tap('Skip');

    expect(logsOn(phone)).toMatchObject([{ durationSec: 600 }]);
  });

  it('keeps a session that failed to save, for another try', async () => {
    const phone = await startFirstSession();
    phone.db.run(sql`PRAGMA query_only = ON`);
    await returnAfter(phone, 620);
    phone.db.run(sql`PRAGMA query_only = OFF`);
    await tap('Try again');

    expect(logsOn(phone)).toMatchObject([{ durationSec: 620 }]);
  });
});

describe('leaving early', () => {
  it('asks first, and carries on after Cancel', async () => {
    const phone = await startFirstSession();
    await tap('Close');
    await answer(phone, 'Cancel');
    await wait(5);

    expectExercise('Easy march', '0:35');
  });

  it('logs nothing', async () => {
    const phone = await startFirstSession();
    await tap('Close');
    await answer(phone, 'Leave');
    await returnAfter(phone, 3600);
    await tap(/^First steps/);

    expect(logsOn(phone)).toEqual([]);
  });
});

describe('the not-medical-advice line', () => {
  it.each(['/workouts', `/workouts/${firstSession}`])(
    'is on %s',
    async (path) => {
      await launch(path);

      expect(control(/not medical advice/)).toBeOnTheScreen();
    },
  );

  it('is on the player', async () => {
    await startFirstSession();

    expect(control(/not medical advice/)).toBeOnTheScreen();
  });
});
