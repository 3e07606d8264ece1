export const findAppVersions = (db) =>
  db.selectFrom('appVersions').select(['minVersion', 'latestVersion']).executeTakeFirstOrThrow();

export const setAppVersions = (db, versions) =>
  db.updateTable('appVersions').set(versions).execute();
