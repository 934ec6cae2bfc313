import type { Localized } from '@/lib/languages';

import { named } from './names';
import type { SimulatedDevice } from './simulation';

type Model = Omit<SimulatedDevice, 'id'>;

export type VillaDevice = SimulatedDevice & { name: Localized; area: string; at: [x: number, y: number] };

const bulb = (on: boolean): Model => ({ kind: 'light', capabilities: ['on'], values: { on } });

const dimmer = (on: boolean, brightness: number): Model => ({
  kind: 'light',
  capabilities: ['on', 'brightness'],
  values: { on, brightness },
});

const colorLamp = (on: boolean, brightness: number, color?: string): Model => ({
  kind: 'light',
  capabilities: ['on', 'brightness', 'warmth', 'color'],
  traits: { ranges: { warmth: { min: 2200, max: 6500 } } },
  values: { on, brightness, ...(color ? { color } : { warmth: 2700 }) },
});

const shutter = (position: number, deviceClass = 'shutter'): Model => ({
  kind: 'shutter',
  capabilities: ['position', 'move', 'activity'],
  traits: { deviceClass },
  values: { position, activity: 'idle' },
});

const sensor = (values: Model['values'], deviceClass?: string): Model => ({
  kind: 'sensor',
  capabilities: Object.keys(values) as Model['capabilities'],
  traits: deviceClass ? { deviceClass } : {},
  values,
});

const plug: Model = { kind: 'plug', capabilities: ['on', 'powerW'], values: { on: false, powerW: 0 } };
const camera: Model = { kind: 'camera', capabilities: ['liveView'], values: {} };

const thermostat: Model = {
  kind: 'thermostat',
  capabilities: ['targetTemperature', 'mode', 'temperature', 'humidity', 'battery', 'activity'],
  traits: { options: { mode: ['off', 'heat', 'cool', 'auto'] } },
  values: { targetTemperature: 22, mode: 'heat', temperature: 21.5, humidity: 46, battery: 82, activity: 'heating' },
};

const spa: Model = {
  kind: 'spa',
  capabilities: ['heat', 'targetTemperature', 'temperature', 'activity'],
  values: { heat: true, targetTemperature: 38, temperature: 37, activity: 'heating' },
};

const sprinkler: Model = {
  kind: 'irrigation',
  capabilities: ['on', 'runMinutes'],
  values: { on: false },
  startsWith: { control: 'runMinutes', value: 8 },
};
const mower: Model = {
  kind: 'mower',
  capabilities: ['mow', 'battery', 'activity'],
  values: { activity: 'mowing', battery: 74 },
};
const meter: Model = {
  kind: 'energyMonitor',
  capabilities: ['powerW', 'energyKwh'],
  values: { powerW: 842, energyKwh: 18_432.6 },
};

function place(id: string, area: string, at: VillaDevice['at'], model: Model, name: Localized): VillaDevice {
  return { ...model, id, area, at, name };
}

export const VILLA_DEVICES: readonly VillaDevice[] = [
  place(
    'sofa-lamp',
    'living',
    [6.5, 14.25],
    colorLamp(true, 70),
    named('Sofa lamp', 'Lampe canapé', 'Luz del sofá', 'Sofalampe', 'Lampada divano'),
  ),
  place(
    'thermostat',
    'living',
    [10.25, 14],
    thermostat,
    named('Thermostat', 'Thermostat', 'Termostato', 'Thermostat', 'Termostato'),
  ),
  place(
    'bay-window',
    'living',
    [8.25, 19.25],
    shutter(60),
    named('Bay window', 'Baie vitrée', 'Ventanal', 'Terrassentür', 'Vetrata'),
  ),
  place(
    'kitchen-light',
    'kitchen',
    [8.25, 8.75],
    dimmer(true, 85),
    named('Kitchen light', 'Éclairage cuisine', 'Luz de cocina', 'Küchenlicht', 'Luce cucina'),
  ),
  place(
    'coffee',
    'kitchen',
    [5.75, 8.25],
    plug,
    named('Coffee machine', 'Cafetière', 'Cafetera', 'Kaffeemaschine', 'Macchina caffè'),
  ),
  place(
    'hall-light',
    'hall',
    [11.5, 9.75],
    bulb(false),
    named('Hall light', 'Plafonnier entrée', 'Luz de entrada', 'Flurlicht', 'Luce ingresso'),
  ),
  place(
    'front-door',
    'hall',
    [11.5, 7.1],
    sensor({ open: false, battery: 91 }, 'door'),
    named('Front door', 'Porte d’entrée', 'Puerta principal', 'Haustür', 'Portone'),
  ),
  place(
    'leak',
    'bath',
    [14.5, 8.75],
    sensor({ leak: false, battery: 100 }),
    named('Leak sensor', 'Détecteur de fuite', 'Sensor de fugas', 'Wassermelder', 'Sensore perdite'),
  ),
  place(
    'meter',
    'garage',
    [18.75, 12.5],
    meter,
    named('Main meter', 'Compteur', 'Contador', 'Stromzähler', 'Contatore'),
  ),
  place(
    'garage-door',
    'garage',
    [18.75, 7.25],
    shutter(0, 'garage'),
    named('Garage door', 'Porte de garage', 'Puerta del garaje', 'Garagentor', 'Porta garage'),
  ),
  place(
    'desk-lamp',
    'office',
    [14, 14.25],
    dimmer(true, 100),
    named('Desk lamp', 'Lampe de bureau', 'Flexo', 'Tischlampe', 'Lampada studio'),
  ),
  place(
    'printer',
    'office',
    [14, 18.5],
    { ...plug, unplugged: true },
    named('Printer', 'Imprimante', 'Impresora', 'Drucker', 'Stampante'),
  ),
  place('spa', 'terrace', [19, 20.25], spa, named('Spa', 'Spa', 'Spa', 'Whirlpool', 'Idromassaggio')),
  place(
    'garden-camera',
    'terrace',
    [5.25, 23],
    camera,
    named('Garden camera', 'Caméra jardin', 'Cámara del jardín', 'Gartenkamera', 'Telecamera giardino'),
  ),
  place(
    'drive-camera',
    'drive',
    [18.75, 2.5],
    camera,
    named('Driveway camera', 'Caméra allée', 'Cámara del acceso', 'Kamera Einfahrt', 'Telecamera viale'),
  ),
  place(
    'pool-probe',
    'pool',
    [10.5, 28.75],
    sensor({ temperature: 26, battery: 64 }),
    named('Pool water', 'Eau de la piscine', 'Agua de la piscina', 'Poolwasser', 'Acqua piscina'),
  ),
  place('sprinkler', 'bed', [25, 15], sprinkler, named('Sprinkler', 'Arrosage', 'Riego', 'Bewässerung', 'Irrigatore')),
  place('mower', 'lawn', [19, 29], mower, named('Mower', 'Tondeuse', 'Cortacésped', 'Mähroboter', 'Tosaerba')),
  place(
    'bedside-lamp',
    'bedroom',
    [6, 15],
    dimmer(false, 40),
    named('Bedside lamp', 'Lampe de chevet', 'Lámpara de noche', 'Nachttischlampe', 'Abat-jour'),
  ),
  place(
    'bedroom-climate',
    'bedroom',
    [9.5, 14.75],
    sensor({ temperature: 19.5, humidity: 51, battery: 77 }),
    named('Bedroom climate', 'Capteur chambre', 'Clima dormitorio', 'Raumklima', 'Clima camera'),
  ),
  place(
    'bedroom-shutter',
    'bedroom',
    [7.75, 19.25],
    shutter(100),
    named('Bedroom shutter', 'Volet chambre', 'Persiana', 'Rollladen', 'Tapparella'),
  ),
  place(
    'night-light',
    'kids',
    [13.5, 15.5],
    colorLamp(true, 45, '#c084fc'),
    named('Night light', 'Veilleuse', 'Luz nocturna', 'Nachtlicht', 'Luce notturna'),
  ),
  place(
    'guest-light',
    'guest',
    [7, 9],
    bulb(false),
    named('Ceiling light', 'Plafonnier', 'Luz de techo', 'Deckenlicht', 'Plafoniera'),
  ),
  place(
    'smoke',
    'landing',
    [11, 9],
    sensor({ smoke: false, battery: 88 }),
    named('Smoke alarm', 'Détecteur de fumée', 'Detector de humo', 'Rauchmelder', 'Rilevatore di fumo'),
  ),
  place(
    'towel-rail',
    'shower',
    [14.25, 9],
    { ...plug, values: { on: true, powerW: 420 } },
    named('Towel rail', 'Sèche-serviettes', 'Toallero', 'Handtuchwärmer', 'Scaldasalviette'),
  ),
  place(
    'door-camera',
    'path',
    [11.5, 3],
    camera,
    named('Door camera', 'Caméra entrée', 'Cámara de entrada', 'Türkamera', 'Telecamera ingresso'),
  ),
  place(
    'lawn-camera',
    'lawn',
    [25.5, 26.5],
    camera,
    named('Lawn camera', 'Caméra pelouse', 'Cámara del césped', 'Kamera Rasen', 'Telecamera prato'),
  ),
];
