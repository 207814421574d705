type Position = readonly [lat: number, lng: number];

export interface Route {
  pickup: string;
  drop: string;
  /** The place at which the driver logs a checkpoint. */
  checkpoint: string;
  distanceKm: number;
  durationHours: number;
  tollAmount: number;
  /** Waypoints of the road, for a route that a live trip is on. */
  waypoints?: Position[];
}

export const AGRA_ROUTE: Route = {
  pickup: 'Jaipur Airport',
  drop: 'Taj East Gate, Agra',
  checkpoint: 'Abhaneri Stepwell',
  distanceKm: 250,
  durationHours: 8,
  tollAmount: 385,
  waypoints: [
    [26.8289, 75.8056],
    [26.8947, 75.8575],
    [26.8826, 76.0312],
    [26.8932, 76.3375],
    [26.9311, 76.5712],
    [27.0468, 76.9312],
  ],
};

export const UDAIPUR_ROUTE: Route = {
  pickup: 'Civil Lines, Jaipur',
  drop: 'Lake Pichola, Udaipur',
  checkpoint: 'Kishangarh',
  distanceKm: 820,
  durationHours: 58,
  tollAmount: 1140,
  waypoints: [
    [26.9066, 75.7854],
    [26.8143, 75.5455],
    [26.5906, 74.8564],
    [26.3035, 74.7336],
    [25.3463, 74.6364],
    [24.8887, 74.6269],
  ],
};

export const AMER_ROUTE: Route = {
  pickup: 'Bani Park, Jaipur',
  drop: 'Amer Fort and back',
  checkpoint: 'Jal Mahal',
  distanceKm: 80,
  durationHours: 8,
  tollAmount: 0,
};

export const AIRPORT_ROUTE: Route = {
  pickup: 'Jaipur Airport',
  drop: 'Samode Village',
  checkpoint: 'Chomu',
  distanceKm: 110,
  durationHours: 3,
  tollAmount: 90,
};

export const ROUTES: Route[] = [
  AGRA_ROUTE,
  AMER_ROUTE,
  {
    pickup: 'C-Scheme, Jaipur',
    drop: 'Delhi Airport, Terminal 3',
    checkpoint: 'Neemrana',
    distanceKm: 270,
    durationHours: 6,
    tollAmount: 640,
  },
  AIRPORT_ROUTE,
  {
    pickup: 'Jaipur Junction',
    drop: 'Pushkar and Ajmer',
    checkpoint: 'Ajmer Sharif',
    distanceKm: 300,
    durationHours: 11,
    tollAmount: 420,
  },
  UDAIPUR_ROUTE,
  {
    pickup: 'Malviya Nagar, Jaipur',
    drop: 'Ranthambore',
    checkpoint: 'Lalsot',
    distanceKm: 380,
    durationHours: 34,
    tollAmount: 510,
  },
  {
    pickup: 'Vaishali Nagar, Jaipur',
    drop: 'Khatu Shyam Temple',
    checkpoint: 'Ringas',
    distanceKm: 170,
    durationHours: 7,
    tollAmount: 160,
  },
  {
    pickup: 'MI Road, Jaipur',
    drop: 'Mehrangarh Fort, Jodhpur',
    checkpoint: 'Beawar',
    distanceKm: 680,
    durationHours: 36,
    tollAmount: 890,
  },
];
