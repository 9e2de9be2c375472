import type { Records } from './records';

/** Whether no record is there twice, and each belongs to one that exists. */
export function isConsistent(records: Records): boolean {
  return (
    hasUniqueIds(records) && hasUniqueKeys(records) && hasEveryOwner(records)
  );
}

function hasUniqueIds(records: Records): boolean {
  return Object.values<object[]>(records).every((rows) =>
    isUnique(rows, (row) => ('id' in row ? row.id : row)),
  );
}

function hasUniqueKeys(records: Records): boolean {
  const {
    favorites,
    cookTimers,
    planSlots,
    supplementDoses,
    pastHabitSchedules,
    habitChecks,
  } = records;

  return (
    isUnique(favorites, (row) => row.recipeId) &&
    isUnique(cookTimers, (row) => `${row.step} ${row.recipeId}`) &&
    isUnique(planSlots, (row) => `${row.date} ${row.meal}`) &&
    isUnique(supplementDoses, (row) => `${row.date} ${row.supplementId}`) &&
    isUnique(pastHabitSchedules, (row) => `${row.lastDate} ${row.habitId}`) &&
    isUnique(habitChecks, (row) => `${row.date} ${row.habitId}`)
  );
}

function hasEveryOwner(records: Records): boolean {
  const supplements = new Set(records.supplements.map(({ id }) => id));
  const habits = new Set(records.habits.map(({ id }) => id));

  return (
    records.supplementDoses.every((row) => supplements.has(row.supplementId)) &&
    records.pastHabitSchedules.every((row) => habits.has(row.habitId)) &&
    records.habitChecks.every((row) => habits.has(row.habitId))
  );
}

function isUnique<Row>(rows: Row[], keyOf: (row: Row) => unknown): boolean {
  return new Set(rows.map(keyOf)).size === rows.length;
}
