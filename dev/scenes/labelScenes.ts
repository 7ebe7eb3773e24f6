import type { ArtRecord } from '../../src/domain/catalogue';
import type { Photo } from '../../src/domain/types';
import type { Services } from '../../src/services/services';
import { renderLabelPhoto, type LabelAppearance, type LabelParagraph } from './labelPhoto';

export type LabelSceneName = 'correct' | 'wrongDate' | 'everyStatus' | 'otherWork' | 'outOfFocus';

type LabelFields = Pick<ArtRecord, 'title' | 'artist' | 'date' | 'accessionNumber'>;

const APPEARANCE: LabelAppearance = {
  wallColor: '#5d3436',
  paperColor: '#f1ede4',
  inkColor: '#211e1a',
  rotationDegrees: -1,
  perspectiveX: 0.04,
  perspectiveY: 0.03,
  blurSigma: 0.7,
  noiseOpacity: 0.04,
  shadowOpacity: 0.2,
};
/** The shape of a phone's screen, so that the label fills the camera's frame guide. */
const PHOTO_SIZE = { width: 900, height: 1900 };
const OUT_OF_FOCUS_SIGMA = 12;
/** Later than any work in the sample. */
const WRONG_DATE = '1961';
const OTHER_WORK: LabelFields = {
  title: 'The Bedroom',
  artist: 'Berthe Morisot',
  date: WRONG_DATE,
  accessionNumber: '1926.417',
};

function getLabelFields(record: LabelFields, name: LabelSceneName): LabelFields {
  switch (name) {
    case 'correct':
    case 'outOfFocus':
      return record;
    case 'wrongDate':
      return { ...record, date: WRONG_DATE };
    case 'everyStatus':
      return {
        title: `Study for ${record.title}`,
        artist: record.artist,
        date: WRONG_DATE,
        accessionNumber: null,
      };
    case 'otherWork':
      return OTHER_WORK;
  }
}

/** A photo of a wall label, for the stand-in camera. */
export async function renderLabelScene(
  services: Pick<Services, 'cardSharing' | 'recognition'>,
  record: LabelFields,
  name: LabelSceneName,
): Promise<Photo> {
  const { title, artist, date, accessionNumber } = getLabelFields(record, name);
  const paragraphs: LabelParagraph[] = [
    { text: artist ?? 'Unknown artist', face: 'strong', fontSize: 42, spaceAbove: 0 },
    { text: 'European, 1841–1895', face: 'body', fontSize: 30, spaceAbove: 0 },
    { text: title, face: 'title', fontSize: 52, spaceAbove: 32 },
    { text: date ?? 'Undated', face: 'body', fontSize: 34, spaceAbove: 4 },
    { text: 'Oil on canvas', face: 'body', fontSize: 30, spaceAbove: 0 },
    { text: 'Gift of an anonymous donor, 1993', face: 'body', fontSize: 30, spaceAbove: 32 },
    { text: accessionNumber ?? '', face: 'body', fontSize: 30, spaceAbove: 0 },
  ];
  const blurSigma = name === 'outOfFocus' ? OUT_OF_FOCUS_SIGMA : APPEARANCE.blurSigma;
  const { faces } = await services.cardSharing.readFontFiles();
  const appearance = { ...APPEARANCE, blurSigma };
  return renderLabelPhoto(services.recognition.skia, faces, paragraphs, appearance, PHOTO_SIZE);
}
