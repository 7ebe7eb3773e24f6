import { PhotoError } from '../../src/recognition/photoError';
import { identifyFile } from './identifyFile';

const SIGNALS = { likeness: 0.9, composition: 0.8, geometry: 0.7, palette: 0.6 };

describe('identifyFile', () => {
  it('reports the outcome, record, signals and duration', async () => {
    const identifyPhoto = jest
      .fn()
      .mockResolvedValue({ outcome: 'verified', recordId: 'met-1', signals: SIGNALS, margin: 0.4 });

    expect(await identifyFile({ identifyPhoto }, __filename)).toEqual({
      file: __filename,
      outcome: 'verified',
      recordId: 'met-1',
      signals: SIGNALS,
      durationMs: expect.any(Number),
    });
  });

  it('reports a missing file', async () => {
    expect(await identifyFile({ identifyPhoto: jest.fn() }, 'missing.jpg')).toMatchObject({
      file: 'missing.jpg',
      error: 'unreadable',
    });
  });

  it('reports the reason for an unusable photo', async () => {
    const identifyPhoto = jest.fn().mockRejectedValue(new PhotoError('tooSmall', '1 x 1'));

    expect(await identifyFile({ identifyPhoto }, __filename)).toMatchObject({ error: 'tooSmall' });
  });

  it('rejects when the pack fails', async () => {
    const identifyPhoto = jest.fn().mockRejectedValue(new Error('index is truncated'));

    await expect(identifyFile({ identifyPhoto }, __filename)).rejects.toThrow('index is truncated');
  });
});
