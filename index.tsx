import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { createHttpApi, getServerUrl, type Services } from "@/api";
import { App } from "@/shell";

const services: Services = { api: createHttpApi(getServerUrl()) };
const routes = require.context("./app");

function Copaviva(): ReactElement {
  return <App routes={routes} services={services} />;
}

registerRootComponent(Copaviva);
