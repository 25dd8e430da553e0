import { startExpo } from "./startExpo";

startExpo({ EXPO_PUBLIC_DEMO: "1" });
process.on("SIGTERM", () => process.exit());
