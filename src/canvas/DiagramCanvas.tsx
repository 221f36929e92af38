import { View } from 'react-native';

import type { DiagramCanvasProps } from './canvasContract';

export function DiagramCanvas({ selectionMenu, inlineEditor }: DiagramCanvasProps) {
  return (
    <View style={{ flex: 1 }}>
      {selectionMenu}
      {inlineEditor?.content}
    </View>
  );
}
