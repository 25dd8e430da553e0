export * from "./MediaStore";
