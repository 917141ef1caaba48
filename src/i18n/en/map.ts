export const map = {
  yourLocation: "Your location",
  chosenPlace: "Chosen place",
  tapToChoose: "Tap the map to choose a place",
  tapToMove: "Tap again to move the pin",
} as const;
