/** What these entities must become, by file. Null is for one that is left out on purpose. */
export const EXPECTED = {
  recorded: {
    'binary_sensor.basement_floor_wet': 'sensor leak=false',
    'camera.garden_rtsp': 'camera liveView',
    'climate.ecobee': 'thermostat mode=heat_cool(off,cool,heat_cool,auto,dry,fan_only) temperature=23',
    'climate.heatpump': 'thermostat targetTemperature=20 mode=heat(off,heat) temperature=25 activity=heating',
    'cover.garage_door': 'shutter/garage move(open,close) open=false activity=idle',
    'cover.hall_window': 'shutter position=10 move(open,stop,close) activity=idle',
    'cover.pergola_roof': 'shutter position=60 move(open,stop,close) activity=idle',
    'lawn_mower.mower_can_dock': 'mower mow(start,dock) activity=mowing',
    'light.bed_light': 'light on=false brightness warmth color',
    'light.ceiling_lights': 'light on=true brightness=71 warmth=2631 color',
    'light.kitchen_lights': 'light on=true brightness=71 warmth color=#ff4070',
    'sensor.carbon_dioxide': 'sensor/co2 reading=54ppm battery=99',
    'sensor.outside_temperature': 'sensor temperature=15.6 battery=12',
    'sensor.outlet_2_power': null,
    'sensor.statistics_issues_issue_2': null,
    'switch.outlet_2': 'plug on=true powerW=1500',
    'valve.back_garden': 'irrigation on=true',
    'water_heater.demo_water_heater': 'spa/water_heater heat=true targetTemperature=48.3 temperature',
  },
  axis: { 'light.home_ir_light_0': 'light on=true brightness=67' },
  balboa: { 'climate.fakespa': 'spa heat=true targetTemperature=40 temperature=10 activity=idle' },
  deconz: {
    'binary_sensor.cave_co': 'sensor/co reading=false',
    'light.tunable_white_light': 'light on=true brightness warmth',
    'light.rgb_light': 'light on=true brightness=20 color=#ffdd00',
    'sensor.soil_sensor': 'sensor/moisture reading=72.13%',
    'sensor.carbondioxide_35': 'sensor/co2 reading=370ppb',
  },
  homewizard: {
    'sensor.heat_meter_energy': 'energyMonitor energyKwh=123456.666667',
    'sensor.device_average_demand': null,
    'switch.device_cloud_connection': null,
  },
  husqvarna_automower: { 'switch.garden_test_mower_1_avoid_danger_zone': null },
  iometer: { 'sensor.iometer_1isk0000000000_consumption_tariff_t1': 'energyMonitor energyKwh=1.9045' },
  matter: {
    'cover.mock_lift_window_covering': 'shutter/awning position move(open,stop,close) activity',
    'light.mock_mounted_dimmable_load_control': 'light offline on brightness',
    'switch.mock_speaker_mute': null,
  },
  netatmo: {
    'climate.cocina_cocina': 'thermostat targetTemperature=7 mode=auto(heat,auto) temperature=27 activity=idle',
  },
  powerfox: { 'sensor.gasopti_avg_gas_hourly_energy_today': null },
  rainmachine: { 'switch.12345_evening': 'irrigation on=false' },
  sensibo: {
    'climate.kitchen_kitchen': 'thermostat mode=off(off,fan_only) temperature',
    'sensor.hallway_hallway_climate_react_high_temperature_threshold': null,
    'switch.bedroom_bedroom_pure_boost': null,
  },
  smartthings: {
    'binary_sensor.theater_front_door_open_closed_sensor': 'sensor/garage open=false',
    'climate.downstairs': 'thermostat targetTemperature temperature',
    'cover.curtain_1a': 'shutter/blind position=100 move(open,close) activity=idle',
    'light.kitchen_light_5': 'light on brightness warmth',
    'sensor.air_filter_energy_difference': null,
    'sensor.theater_microwave_setpoint': null,
    'sensor.oven_setpoint': null,
    'sensor.kjoleskap_cooling_setpoint': null,
    'water_heater.heat_pump': 'spa/water_heater heat=false temperature=57',
  },
  velbus: { 'cover.basement_covernamenopos': 'shutter move(open,stop,close) open=true activity=opening' },
  velux: { 'cover.test_gate': 'shutter/gate position=70 move(open,stop,close) activity=idle' },
  wled: { 'light.wled_cct_light': 'light on=true brightness=100 warmth=2942 color' },
};

const KINDS = {
  light: 'light',
  switch: 'plug',
  cover: 'shutter',
  climate: 'thermostat',
  water_heater: 'spa',
  valve: 'irrigation',
  lawn_mower: 'mower',
  camera: 'camera',
};
const READINGS = {
  binary_sensor: {
    ...{ motion: 'motion', occupancy: 'motion', moisture: 'leak', smoke: 'smoke' },
    ...{ door: 'open', window: 'open', opening: 'open', garage_door: 'open' },
  },
  sensor: {
    ...{ temperature: 'temperature', humidity: 'humidity', illuminance: 'illuminance' },
    ...{ power: 'powerW', energy: 'energyKwh' },
    ...{ carbon_dioxide: 'reading', carbon_monoxide: 'reading', moisture: 'reading', gas: 'reading' },
  },
};
const SCALES = { kW: 1000, mWh: 1e-6, Wh: 0.001, MWh: 1000, GJ: 1000 / 3.6 };
const ON = { on: true, off: false, open: true, closed: false };

/** The kind and main values of any entity, by a plain reading of it. Undefined for one that is no device. */
export function plainReading({ entity_id: id, state, attributes }) {
  const [domain] = id.split('.');
  const reading = READINGS[domain]?.[attributes.device_class];
  const number = Number.parseFloat(state) * (SCALES[attributes.unit_of_measurement] ?? 1);
  const temperatures = { targetTemperature: attributes.temperature, temperature: attributes.current_temperature };
  const values = {
    light: { on: ON[state], brightness: attributes.brightness && Math.round((attributes.brightness / 255) * 100) },
    switch: { on: ON[state] },
    valve: { on: ON[state] },
    cover: { position: attributes.current_position },
    climate: temperatures,
    water_heater: temperatures,
    lawn_mower: { activity: state },
    binary_sensor: { [reading]: ON[state] },
    sensor: { [reading]: Number.isNaN(number) ? undefined : Number(number.toFixed(6)) },
  }[domain];
  const kind = KINDS[domain] ?? (reading && (['powerW', 'energyKwh'].includes(reading) ? 'energyMonitor' : 'sensor'));
  return kind && { kind, reachable: state !== 'unavailable', values: values ?? {} };
}
