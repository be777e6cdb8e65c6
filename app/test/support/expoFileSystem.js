/** The part of expo-file-system that the app uses, in memory. `container` is the app's folder, which can move. */
export const disk = { container: "file:///app-1", files: new Map() };

export const Paths = {
  get document() {
    return `${disk.container}/documents`;
  },
  get cache() {
    return `${disk.container}/cache`;
  },
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    this.name = this.uri.split("/").at(-1);
    this.path = this.uri.replace(disk.container, "");
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.path);
  }
  create() {}
  write = (content) => void disk.files.set(this.path, content);
  base64 = async () => Buffer.from(disk.files.get(this.path)).toString("base64");
  delete = () => void disk.files.delete(this.path);
}

export class Directory extends Entry {
  exists = true;
  create() {}
  list = () =>
    [...disk.files.keys()]
      .filter((path) => path.startsWith(this.path))
      .map((path) => new File(disk.container + path));
}
