import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type CSSProperties, type ReactElement } from 'react';

import type { CameraSubject } from '../../src/domain/photoSize';
import type { Photo } from '../../src/domain/types';
import { usePack } from '../../src/hooks/PackProvider';
import type { Pack } from '../../src/pack/openPack';
import { searchRecords } from '../../src/pack/records';
import { createObservable } from '../../src/services/observable';
import { useServices, type Services } from '../../src/services/services';
import type { FakeCamera } from '../fakes/FakeCamera';
import { BOUQUET_ID, renderRecordScene, requireRecord } from '../sampleData';
import { renderBlankWall, type GalleryView } from '../scenes/galleryScene';
import { renderLabelScene, type LabelSceneName } from '../scenes/labelScenes';
import { normalizePhoto } from './browserPhotos';

const MAX_RECORD_COUNT = 200;

const VIEW_NAMES: Record<CameraSubject, Record<string, string>> = {
  painting: {
    framed: 'Framed',
    angled: 'Angled',
    glare: 'Under glare',
    obscured: 'Behind a visitor',
    blank: 'Blank wall',
  },
  label: { correct: 'Its label', wrongDate: 'Wrong date', blank: 'Blank wall' },
};

/** Outlives the camera view, so that the label check shows the label of the scanned work. */
const selection = createObservable({ recordId: BOUQUET_ID, painting: 'framed', label: 'correct' });

async function renderScene(
  services: Services,
  pack: Pack,
  subject: CameraSubject,
  recordId: string,
  view: string,
): Promise<Photo> {
  if (view === 'blank') return renderBlankWall();
  if (subject === 'painting') return renderRecordScene(pack, recordId, view as GalleryView);
  return renderLabelScene(services, await requireRecord(pack, recordId), view as LabelSceneName);
}

function useDroppedPhoto(camera: FakeCamera, subject: CameraSubject): void {
  useEffect(() => {
    const listeners = new AbortController();
    addEventListener('dragover', (event) => event.preventDefault(), listeners);
    addEventListener(
      'drop',
      (event) => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (!file) return;
        normalizePhoto(file, subject).then(
          (photo) => camera.setScene(subject, photo),
          () => alert(`"${file.name}" is not an image that this browser can read.`),
        );
      },
      listeners,
    );
    return () => listeners.abort();
  }, [camera, subject]);
}

/** Chooses what the stand-in camera sees. A photo dropped on the page replaces the scene. */
export function ScenePicker({
  camera,
  subject,
}: {
  camera: FakeCamera;
  subject: CameraSubject;
}): ReactElement {
  const services = useServices();
  const pack = usePack();
  const selected = useSyncExternalStore(selection.subscribe, selection.getValue);
  const { data: records = [] } = useQuery({
    queryKey: ['sceneRecords'],
    queryFn: () => searchRecords(pack.database, '', MAX_RECORD_COUNT, 0),
  });
  const recordId = (records.find(({ id }) => id === selected.recordId) ?? records[0])?.id;
  const view = selected[subject];
  useDroppedPhoto(camera, subject);

  useEffect(() => {
    if (!recordId) return;
    void renderScene(services, pack, subject, recordId, view).then((photo) =>
      camera.setScene(subject, photo),
    );
  }, [camera, pack, recordId, services, subject, view]);

  return (
    <div style={ROW_STYLE} title="Stand-in camera. You can also drop a photo on the page.">
      <select
        aria-label="Painting in view"
        style={SELECT_STYLE}
        value={recordId}
        onChange={({ target }) => selection.setValue({ ...selected, recordId: target.value })}
      >
        {records.map(({ id, title }) => (
          <option key={id} value={id}>
            {title}
          </option>
        ))}
      </select>
      <select
        aria-label="Scene"
        style={SELECT_STYLE}
        value={view}
        onChange={({ target }) => selection.setValue({ ...selected, [subject]: target.value })}
      >
        {Object.entries(VIEW_NAMES[subject]).map(([value, name]) => (
          <option key={value} value={value}>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
}

const ROW_STYLE: CSSProperties = {
  position: 'absolute',
  top: 'calc(env(safe-area-inset-top) + 68px)',
  insetInline: 20,
  display: 'flex',
  justifyContent: 'center',
  gap: 8,
};

const SELECT_STYLE: CSSProperties = {
  minWidth: 0,
  maxWidth: 220,
  height: 32,
  padding: '0 8px',
  border: '1px dashed #ABA295',
  borderRadius: 8,
  background: '#141210',
  color: '#F4EFE6',
  font: '12px system-ui',
  textOverflow: 'ellipsis',
};
