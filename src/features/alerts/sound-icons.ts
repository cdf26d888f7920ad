import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Baby from 'lucide-react-native/icons/baby';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CarFront from 'lucide-react-native/icons/car-front';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dog from 'lucide-react-native/icons/dog';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Microwave from 'lucide-react-native/icons/microwave';
import Music from 'lucide-react-native/icons/music';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Siren from 'lucide-react-native/icons/siren';
import Speaker from 'lucide-react-native/icons/speaker';
import Timer from 'lucide-react-native/icons/timer';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { Sound } from './sound';
import { getSoundDefinition } from './sound-catalog';

/** The keys are stored with custom sounds, so they must not change. */
export const SOUND_ICONS = {
  flame: Flame,
  smokeAlarm: AlarmSmoke,
  gas: CloudAlert,
  siren: Siren,
  baby: Baby,
  bell: BellRing,
  door: DoorClosed,
  phone: PhoneCall,
  timer: Timer,
  battery: BatteryWarning,
  dog: Dog,
  water: Droplets,
  car: CarFront,
  waveform: AudioLines,
  intercom: Speaker,
  washingMachine: WashingMachine,
  microwave: Microwave,
  cooking: CookingPot,
  refrigerator: Refrigerator,
  alarmClock: AlarmClock,
  music: Music,
} satisfies Record<string, LucideIcon>;

export type SoundIconName = keyof typeof SOUND_ICONS;

function isSoundIconName(name: unknown): name is SoundIconName {
  return Object.keys(SOUND_ICONS).some(key => key === name);
}

export function getSoundIcon({ type, customIcon }: Sound): LucideIcon {
  return SOUND_ICONS[
    isSoundIconName(customIcon) ? customIcon : getSoundDefinition(type).icon
  ];
}
