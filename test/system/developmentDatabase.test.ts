import {randomUUID} from 'node:crypto';
import {prepareDatabase} from '../../dev/database';
import {useCleanup} from '../support/server/jestSupport';
import {createTestDatabase} from '../support/server/testDatabase';

const addCleanup = useCleanup();

test.each([
  ['nologin', /createuser --createdb/],
  ['login nocreatedb', /ALTER ROLE "\w+" CREATEDB/],
])(
  'gives the fix for a database role with %s',
  async (attributes, expectedFix) => {
    const {name, url, queryRows, dropDatabase} = await createTestDatabase({
      isMigrated: false,
    });
    const password = randomUUID();
    addCleanup(dropDatabase);
    await queryRows(`create role ${name} ${attributes} password '${password}'`);
    addCleanup(() => queryRows(`drop role ${name}`));
    const {href} = Object.assign(new URL(url), {
      username: name,
      password,
      pathname: `${name}_missing`,
    });

    await expect(prepareDatabase(href)).rejects.toThrow(expectedFix);
  },
);
