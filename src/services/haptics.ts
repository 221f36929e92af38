export interface HapticsService {
  playFeedback(kind: 'snap' | 'grab' | 'delete'): void;
}
