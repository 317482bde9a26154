const TIMESTAMP_COLUMNS = ['createdAt', 'updatedAt', 'materializedOn'];

export async function selectRows(database, sql) {
  return (await database.execute(sql)).rows;
}

/** Returns every row of every table, in a stable order. */
export async function dumpTables(database, omittedColumns = []) {
  const tables = await selectRows(
    database,
    "select name from sqlite_master where type = 'table' order by name",
  );
  const dump = {};
  for (const { name } of tables) {
    dump[name] = await selectRows(database, `select * from ${name}`);
    dump[name].forEach(row =>
      omittedColumns.forEach(column => delete row[column]),
    );
    dump[name].sort((left, right) =>
      JSON.stringify(left) < JSON.stringify(right) ? -1 : 1,
    );
  }
  return dump;
}

/** Returns the stored data and the lists on screen, less timestamps. */
export async function takeSnapshot(app) {
  const { overdueItems, weekItems, nextItem, series } = app.getState();
  const tables = await dumpTables(app.database, TIMESTAMP_COLUMNS);
  return { tables, overdueItems, weekItems, nextItem, series };
}

/** Returns the due dates of the stored open items. */
export async function listOpenDates(app) {
  const rows = await selectRows(
    app.database,
    "select dueDate from items where status = 'open' order by dueDate",
  );
  return rows.map(row => row.dueDate);
}

/** Returns the stored and projected items up to `endDate`. */
export function listItemsUntil(app, endDate) {
  return app.listItems('2020-01-01', endDate);
}

export async function listDatesUntil(app, endDate) {
  return (await listItemsUntil(app, endDate)).map(item => item.dueDate);
}

/** Returns `[dueDate, value of field]` for each item up to `endDate`. */
export async function listFieldUntil(app, field, endDate) {
  return (await listItemsUntil(app, endDate)).map(item => [
    item.dueDate,
    item[field],
  ]);
}

export async function getItemOn(app, date) {
  const [item] = await app.listItems(date, date);
  return item;
}
