import crypto from 'node:crypto';
import {WEARER_CODE_ALPHABET} from '../../domain/wearerCode';
import {useTestServer} from '../../test/support/server/jestSupport';
import {createTestWearer} from '../../test/support/server/testUsers';

const server = useTestServer();

test("generates another code when the first is another wearer's", async () => {
  const wearer = await createTestWearer(server);
  const otherWearer = await createTestWearer(server);
  const {code} = await otherWearer.get('/codes/current');
  const randomInt = jest.spyOn(crypto, 'randomInt');
  for (const character of `${code}K7QM4XP2`) {
    randomInt.mockReturnValueOnce(WEARER_CODE_ALPHABET.indexOf(character));
  }

  expect(await wearer.post('/codes/regenerate')).toEqual({code: 'K7QM4XP2'});
  expect(await otherWearer.get('/codes/current')).toEqual({code});
});
