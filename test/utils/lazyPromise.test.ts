import { createLazyPromise } from '../../src/utils/lazyPromise';

it('creates one value for concurrent callers', async () => {
  const getValue = createLazyPromise(async () => ({}));
  const [first, second] = await Promise.all([getValue(), getValue()]);
  expect(first).toBe(second);
});

it('tries again after a rejection', async () => {
  const getValue = createLazyPromise(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('locked'))
      .mockResolvedValue('opened'),
  );
  await expect(getValue()).rejects.toThrow('locked');
  await expect(getValue()).resolves.toBe('opened');
});
