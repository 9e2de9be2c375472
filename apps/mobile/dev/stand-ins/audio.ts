import { Asset } from 'expo-asset';
import type { Audio as AudioService } from '@/services/audio';
import chimeFile from '../../assets/chime.m4a';

export const audio: AudioService = {
  chime: () => void new Audio(Asset.fromModule(chimeFile).uri).play(),
};
