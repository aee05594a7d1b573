import SQLite from 'react-native-sqlite-storage';

SQLite.enablePromise(true);

/** On iOS the default location is a directory that iCloud does not back up. */
const OPEN_OPTIONS = {name: 'tillwell.db', location: 'default'};

export const database = {
  async open() {
    const connection = await SQLite.openDatabase({...OPEN_OPTIONS});
    return {
      /** `executeSql` opens no transaction of its own, so BEGIN and COMMIT pass through. */
      async execute(sql, params) {
        try {
          const [result] = await connection.executeSql(sql, params);
          return result.rows.raw();
        } catch (error) {
          // The library rejects with a plain object.
          throw new Error(error.message);
        }
      },
    };
  },
};
