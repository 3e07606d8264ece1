const addDoubts = async (db) => {
  await db.schema.alterTable('reports').addColumn('placeId', 'text').execute();
  await db.schema.alterTable('reports').addColumn('time', 'text').execute();
};

export default addDoubts;
