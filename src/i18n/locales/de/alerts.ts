import type { Translation } from '../../translation';

export const alerts: Translation<'alerts'> = {
  soundTypes: {
    fire_alarm: 'Feueralarm',
    smoke_detector: 'Rauchmelder',
    carbon_monoxide: 'CO-Melder',
    siren: 'Sirene',
    doorbell: 'Türklingel',
    knock: 'Klopfen',
    baby_cry: 'Baby weint',
    dog_bark: 'Hund bellt',
    phone_ring: 'Telefon klingelt',
    timer: 'Wecker',
    water_running: 'Wasser läuft',
    car_horn: 'Autohupe',
  },
};
