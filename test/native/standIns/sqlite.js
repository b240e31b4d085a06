import fs from 'node:fs';
import initSqlJs from 'sql.js';

const engine = initSqlJs();

/**
 * expo-sqlite's module, on real SQLite. Nothing is encrypted: a file starts with the key that it was
 * written under, and like SQLCipher's it opens with no other.
 */
export const sqlite = (system) => {
  class NativeDatabase {
    key = '';
    isInTransaction = false;

    constructor(file) {
      this.file = file;
    }

    async initAsync() {
      this.Database = (await engine).Database;
    }

    open() {
      if (!fs.existsSync(this.file)) return new this.Database();
      const [key, pages] = fs.readFileSync(this.file, 'utf8').split('\n');
      if (key !== this.key) throw new Error('file is not a database');
      return new this.Database(Buffer.from(pages, 'base64'));
    }

    run(sql, parameters) {
      system.statements.push(sql);
      if (system.hasSqlCipher && sql === 'PRAGMA cipher_version') {
        return { columns: ['cipher_version'], values: [['4']] };
      }
      if (system.hasSqlCipher && !this.db && sql.startsWith('PRAGMA key')) {
        this.key = sql;
        return undefined;
      }

      this.db ??= this.open();
      const [result] = this.db.exec(sql, parameters);
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) this.isInTransaction = sql === 'BEGIN';
      if (!this.isInTransaction && !sql.startsWith('SELECT')) {
        fs.writeFileSync(
          this.file,
          `${this.key}\n${Buffer.from(this.db.export()).toString('base64')}`,
        );
      }
      return result;
    }

    async execAsync(sql) {
      this.run(sql);
    }

    async prepareAsync(statement, sql) {
      statement.sql = sql;
    }

    async isInTransactionAsync() {
      return this.isInTransaction;
    }
  }

  class NativeStatement {
    async runAsync(database, parameters) {
      this.result = database.run(this.sql, Object.values(parameters)) ?? {
        columns: [],
        values: [],
      };
      return { firstRowValues: this.result.values[0] ?? [] };
    }

    async getAllAsync() {
      return this.result.values.slice(1);
    }

    async stepAsync() {
      return null;
    }

    async getColumnNamesAsync() {
      return this.result.columns;
    }

    async finalizeAsync() {}
  }

  return { NativeDatabase, NativeStatement, ensureDatabasePathExistsAsync: async () => {} };
};
