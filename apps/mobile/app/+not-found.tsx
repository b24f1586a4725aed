export { MissingPageScreen as default } from "@/components/missing-page-screen";
