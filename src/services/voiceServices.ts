export interface VoiceServices {
  openSystemSettings(): Promise<void>;
}
