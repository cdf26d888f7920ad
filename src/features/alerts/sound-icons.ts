import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Baby from 'lucide-react-native/icons/baby';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CarFront from 'lucide-react-native/icons/car-front';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Dog from 'lucide-react-native/icons/dog';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { SoundType } from '../../audio/sounds/sound-classifier';
import type { LucideIcon } from 'lucide-react-native';

export const SOUND_ICONS: Record<SoundType, LucideIcon> = {
  fire_alarm: Flame,
  smoke_detector: AlarmSmoke,
  carbon_monoxide: CloudAlert,
  siren: Siren,
  doorbell: BellRing,
  knock: DoorClosed,
  baby_cry: Baby,
  dog_bark: Dog,
  phone_ring: PhoneCall,
  timer: Timer,
  water_running: Droplets,
  car_horn: CarFront,
};
