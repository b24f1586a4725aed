import type { SharedFile } from "./share";
import { toast } from "./toast";

export async function shareText(text: string) {
  // Closing the browser's share sheet rejects.
  if (navigator.share) return navigator.share({ text }).catch(() => undefined);
  try {
    await navigator.clipboard.writeText(text);
    toast.success("Copied", "Paste it wherever you want to share it.");
  } catch {
    toast.error("This browser can't share or copy", "Copy the page's address instead.");
  }
}

export async function shareFile({ name, mimeType, content, encoding }: SharedFile) {
  const link = document.createElement("a");
  link.download = name;
  link.href =
    encoding === "base64"
      ? `data:${mimeType};base64,${content}`
      : `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
  link.click();
}
