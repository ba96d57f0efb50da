const OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 0 };

export const locator = {
    position: () =>
        new Promise((resolve, reject) =>
            navigator.geolocation.getCurrentPosition(
                ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
                (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
                OPTIONS,
            ),
        ),
};
