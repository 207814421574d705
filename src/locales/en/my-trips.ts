export const myTrips = {};
