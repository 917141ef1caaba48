export const map = {
  yourLocation: "Your location",
  chosenPlace: "Chosen place",
  pinName: "Place on the map",
  chooseOnMap: "Choose on the map",
  pinUnlisted: "Not listed? Mark it on the map",
  backToSearch: "Back to search",
  tapToChoose: "Tap the map to choose a place",
  tapToMove: "Tap again to move the pin",
} as const;
