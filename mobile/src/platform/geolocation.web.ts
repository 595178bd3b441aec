export const geolocation: Geolocation = navigator.geolocation
