export * from "./components/GalleryTab";
export * from "./components/PhotoScreen";
