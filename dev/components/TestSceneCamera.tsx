import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import type { CameraProps } from '../../src/component/platform/PlatformComponents';
import { writeTemporaryImage } from '../services/writeTemporaryImage';
import { drawTestScene } from './drawTestScene';

const SCENE_SEEDS = { back: 1, front: 2 };

export function TestSceneCamera({ ref, facing }: CameraProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (canvasRef.current) drawTestScene(canvasRef.current, SCENE_SEEDS[facing]);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!canvasRef.current) throw new Error('capturePhoto was called after the camera unmounted');
      return writeTemporaryImage(canvasRef.current);
    },
  }));

  return <canvas ref={canvasRef} className="absolute-fill" aria-hidden />;
}
