import { createNativeAdapters } from "@/adapters/create-native-adapters";
import { registerApp } from "@/app/register-app";

void registerApp(createNativeAdapters());
