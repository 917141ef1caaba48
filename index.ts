import { createNativeAdapters } from "@/adapters/create-native-adapters";
import { nativePlatformComponents } from "@/adapters/native-platform-components";
import { registerApp } from "@/app/register-app";

void registerApp(createNativeAdapters(), nativePlatformComponents);
