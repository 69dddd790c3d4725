import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Catches the second half of a double tap, which would land on whatever the first half brought up. */
export function TapShield({ scene }: { scene: unknown }): ReactNode {
  const [settledScene, setSettledScene] = useState(scene);
  useEffect(() => {
    const timer = setTimeout(() => setSettledScene(scene), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [scene]);

  if (scene === settledScene) return null;
  return <View className="absolute inset-0" onStartShouldSetResponder={() => true} />;
}
