export const alerts = {
  soundTypes: {
    fire_alarm: 'Fire alarm',
    smoke_detector: 'Smoke detector',
    carbon_monoxide: 'Carbon monoxide alarm',
    siren: 'Siren',
    doorbell: 'Doorbell',
    knock: 'Knocking',
    baby_cry: 'Baby crying',
    dog_bark: 'Dog barking',
    phone_ring: 'Phone ringing',
    timer: 'Timer',
    water_running: 'Water running',
    car_horn: 'Car horn',
  },
} as const;
