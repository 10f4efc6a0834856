import type { TownPlan } from './layout.js';

/** Real towns of Biscay, at their real places. The stops are invented. */
export const TOWNS: TownPlan[] = [
  {
    name: 'Bilbao',
    otherNames: { eu: 'Bilbo' },
    lat: 43.263,
    lon: -2.935,
    sites: {
      'Geltoki Nagusia': [0, 0],
      Museoa: [100, 650],
      Udaletxea: [950, 150],
      'Zazpi Kaleak': [1000, -600],
      Dorreak: [0, -800],
      Ospitalea: [-1300, -100],
    },
  },
  {
    name: 'Barakaldo',
    otherNames: { es: 'Baracaldo' },
    lat: 43.2956,
    lon: -2.9913,
    sites: { Labeak: [0, 0], Erakustazoka: [250, -650] },
  },
  {
    name: 'Portugalete',
    lat: 43.3194,
    lon: -3.0194,
    sites: { Zubia: [0, 0], Ikastola: [100, -650] },
  },
  {
    name: 'Santurtzi',
    otherNames: { es: 'Santurce' },
    lat: 43.3286,
    lon: -3.0327,
    sites: { Portua: [0, 0] },
  },
  { name: 'Erandio', lat: 43.3047, lon: -2.9731, sites: { Ontziolak: [0, 0] } },
  {
    name: 'Leioa',
    otherNames: { es: 'Lejona' },
    lat: 43.3289,
    lon: -2.9847,
    sites: { Unibertsitatea: [0, 0], Elexalde: [-500, 450] },
  },
  {
    name: 'Getxo',
    otherNames: { es: 'Guecho' },
    lat: 43.3444,
    lon: -3.0064,
    sites: { Hondartza: [0, 0], Errota: [100, 1100] },
  },
  {
    name: 'Sopela',
    lat: 43.3814,
    lon: -2.9822,
    sites: { Itsaslabarra: [0, 0] },
  },
  {
    name: 'Plentzia',
    otherNames: { es: 'Plencia' },
    lat: 43.4058,
    lon: -2.9464,
    sites: { Itsasadarra: [0, 0] },
  },
  {
    name: 'Loiu',
    lat: 43.315,
    lon: -2.9383,
    sites: { 'Aireportua - Aeropuerto': [2500, -1200], Elexalde: [0, 0] },
  },
  {
    name: 'Mungia',
    otherNames: { es: 'Munguía' },
    lat: 43.3547,
    lon: -2.8472,
    sites: { Frontoia: [0, 0], Industrialdea: [-700, -500] },
  },
  { name: 'Bermeo', lat: 43.4208, lon: -2.7214, sites: { Portua: [0, 0] } },
  {
    name: 'Mundaka',
    otherNames: { es: 'Mundaca' },
    lat: 43.4072,
    lon: -2.6983,
    sites: { Talaia: [0, 0] },
  },
  {
    name: 'Gernika-Lumo',
    otherNames: { es: 'Guernica y Luno' },
    lat: 43.3167,
    lon: -2.6767,
    sites: { Azoka: [0, 0], Haritza: [-250, -700] },
  },
  {
    name: 'Elantxobe',
    otherNames: { es: 'Elanchove' },
    lat: 43.4039,
    lon: -2.6386,
    sites: { Biratokia: [0, 0] },
  },
  {
    name: 'Lekeitio',
    otherNames: { es: 'Lequeitio' },
    lat: 43.3622,
    lon: -2.5031,
    sites: { Itsasargia: [0, 0], Ikastola: [-700, -200] },
  },
  {
    name: 'Galdakao',
    otherNames: { es: 'Galdácano' },
    lat: 43.2306,
    lon: -2.8458,
    sites: { Gurutzea: [0, 0], Elexalde: [700, 100] },
  },
  {
    name: 'Amorebieta-Etxano',
    otherNames: { eu: 'Zornotza' },
    lat: 43.2192,
    lon: -2.7342,
    sites: { Bidegurutzea: [0, 0] },
  },
  {
    name: 'Durango',
    lat: 43.1689,
    lon: -2.63,
    sites: { Arkupeak: [0, 0], Kiroldegia: [-650, 450] },
  },
  {
    name: 'Güeñes',
    lat: 43.2128,
    lon: -3.0942,
    sites: { 'La Alameda': [0, 0] },
  },
  {
    name: 'Balmaseda',
    otherNames: { es: 'Valmaseda' },
    lat: 43.1958,
    lon: -3.1928,
    sites: { 'Puente Viejo': [0, 0] },
  },
];

/** The estuary below Bilbao's last bridge, as [lon, lat]. */
export const ESTUARY = [
  [-3.03, 43.345],
  [-3.017, 43.3232],
  [-3, 43.3165],
  [-2.985, 43.31],
  [-2.977, 43.302],
  [-2.972, 43.288],
];

export const STREETS = [
  'Kale Nagusia',
  'Calle del Tilo',
  'Errekalde Bidea',
  'Avenida de las Gaviotas',
];
