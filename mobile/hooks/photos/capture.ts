import type { PhotoPhase } from '@genba/contract';
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useWorkspace } from '@/hooks/workspace';
import { cameraClosed, pickImages, type PhotoSource } from '@/services/device/image-picker';
import { removeTemporaryFile } from '@/services/device/temporary-files';
import { showFailure } from '@/services/feedback';
import type { KeptPhoto } from '@/services/outbox/kept-photos';
import {
  addressOf,
  collectFor,
  leaveFor,
  waitingRoom,
  whilePicking,
  type Arrival,
} from '@/services/photos/interruption';
import { keepImage } from '@/services/photos/keep';
import { inPhotoTurn, notePhotoLeftOut } from '@/services/photos/under-way';
import { AppError } from '@/utils/app-error';

export interface CaptureOptions {
  /** Tells this grid from the others of its screen. */
  slot: string;
  phase?: PhotoPhase;
  /** How many more photos it takes. */
  room: number;
  /** Called for each photo once it is durable. It is always the latest render's. */
  onKept: (photo: KeptPhoto, phase?: PhotoPhase) => void | Promise<void>;
  /** `onKept` still works when the screen has been left. Otherwise the photo waits for its return. */
  outlivesScreen?: boolean;
}

export interface RefusedFile {
  name: string | null;
  reason: unknown;
}

export interface PhotoCapture {
  /** `series` opens the camera again after each shot, until it is closed or the grid is full. */
  capture: (source: PhotoSource | 'series') => void;
  /** How many are being compressed. */
  preparing: number;
  /** Of the last selection. */
  refused: RefusedFile[];
  /** How many of the last selection found no room. */
  surplus: number;
  cameraDenied: boolean;
  dismiss: () => void;
}

const NO_TROUBLE = { refused: [] as RefusedFile[], surplus: 0, cameraDenied: false };

export function usePhotoCapture(options: CaptureOptions): PhotoCapture {
  const { owner, files } = useWorkspace();
  const { timeZone } = useAccount().company;
  const { name, params } = useRoute();
  const destination = { route: { name, params }, slot: options.slot, phase: options.phase };
  const address = addressOf(owner, destination);
  const [preparing, setPreparing] = useState(0);
  const [trouble, setTrouble] = useState(NO_TROUBLE);

  const latest = useRef({ ...options, onScreen: true });
  useLayoutEffect(() => {
    latest.current = { ...options, onScreen: true };
    return () => {
      latest.current.onScreen = false;
    };
  });

  async function admit({ image, phase }: Arrival, pickedAt: string): Promise<void> {
    if (latest.current.room <= 0) {
      notePhotoLeftOut();
      return setTrouble((earlier) => ({ ...earlier, surplus: earlier.surplus + 1 }));
    }
    const photo = 'uri' in image ? await keepImage(files, image, { timeZone, pickedAt }) : image;
    const { onKept, onScreen, outlivesScreen } = latest.current;
    // Until the next render says so itself.
    latest.current.room--;
    if (onScreen || outlivesScreen) await onKept(photo, phase);
    else leaveFor(address, [{ image: photo, phase }]);
  }

  function receive(arrivals: Arrival[]): void {
    setPreparing((count) => count + arrivals.length);
    const now = Date.now();
    arrivals.forEach((arrival, index) => {
      const { image } = arrival;
      // A millisecond apart, so that photos with no time of their own stay in the order picked.
      const pickedAt = new Date(now - arrivals.length + index).toISOString();
      void inPhotoTurn(async () => {
        await admit(arrival, pickedAt).catch((reason: unknown) => {
          notePhotoLeftOut();
          const file = { name: 'uri' in image ? image.name : null, reason };
          setTrouble((earlier) => ({ ...earlier, refused: [...earlier.refused, file] }));
          if (!latest.current.onScreen) showFailure(reason);
        });
        if ('uri' in image) removeTemporaryFile(image.uri);
        setPreparing((count) => count - 1);
      });
    });
  }

  const waiting = useStore(waitingRoom, (all) => all[address]);
  const collect = useEffectEvent(() => receive(collectFor(address)));
  useEffect(() => {
    if (waiting) void Promise.resolve().then(collect);
  }, [waiting]);

  async function capture(source: PhotoSource | 'series'): Promise<void> {
    setTrouble(NO_TROUBLE);
    let room = Math.max(1, options.room - preparing);
    // Of the whole series, whose earlier shots may not be stored yet when the app is killed.
    const openedAt = Date.now();
    for (;;) {
      const pick = pickImages.bind(null, source === 'library' ? source : 'camera', room);
      const images = await whilePicking(owner, { ...destination, openedAt }, pick);
      receive(images.map((image) => ({ image, phase: options.phase })));
      room -= images.length;
      if (source !== 'series' || images.length === 0 || room <= 0) return;
      await cameraClosed();
      if (!latest.current.onScreen) return;
    }
  }

  function explain(error: unknown): void {
    const cameraDenied = error instanceof AppError && error.code === 'camera_denied';
    if (cameraDenied) setTrouble({ ...NO_TROUBLE, cameraDenied });
    else showFailure(error);
  }

  return {
    ...trouble,
    preparing,
    capture: (source) => void capture(source).catch(explain),
    dismiss: () => setTrouble(NO_TROUBLE),
  };
}
