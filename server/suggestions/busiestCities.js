import { cityTarget } from '@local-bus-timetable/rules';

export const findBusiestCities = async (db, limit) => {
  const rows = await db
    .selectFrom('cities')
    .select(['name as city', 'state', 'departureCount'])
    .where('departureCount', '>', 0)
    .orderBy('departureCount', 'desc')
    .orderBy('normalizedName')
    .orderBy('state')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...cityTarget(row), buses: row.departureCount }));
};
