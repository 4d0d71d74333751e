import { aesGcmEncryption } from './aes-gcm.encryption';

jest.mock('expo-crypto', () => jest.requireActual('@test/fake-aes').fakeAes);

it('decrypts a text with the stored key after a restart', async () => {
  const encodedKey = await aesGcmEncryption.generateKey();
  const cipher = await aesGcmEncryption.createCipher(encodedKey);
  const ciphertext = await cipher.encrypt('契約 👍');

  const restoredCipher = await aesGcmEncryption.createCipher(encodedKey);

  expect(await restoredCipher.decrypt(ciphertext)).toBe('契約 👍');
});

it('rejects a text that was encrypted with another key', async () => {
  const cipher = await aesGcmEncryption.createCipher(await aesGcmEncryption.generateKey());
  const otherCipher = await aesGcmEncryption.createCipher(await aesGcmEncryption.generateKey());

  await expect(otherCipher.decrypt(await cipher.encrypt('Clause 14'))).rejects.toThrow(
    'unable to authenticate',
  );
});
