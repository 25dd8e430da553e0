import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { createHttpApi, type Services } from "@/api";
import { App } from "@/shell";
import { createDemoApi } from "./demoApi";
import { getDevServerUrl } from "./serverUrl";
import { createLocalBilling } from "./stand-ins/billing";
import { createLocalPushGateway } from "./stand-ins/pushGateway";

const api = process.env.EXPO_PUBLIC_DEMO ? createDemoApi() : createHttpApi(getDevServerUrl());
const services: Services = {
  api,
  billing: createLocalBilling(),
  pushGateway: createLocalPushGateway(api),
};
const routes = require.context("../app");

function CopavivaDev(): ReactElement {
  return <App routes={routes} services={services} />;
}

registerRootComponent(CopavivaDev);
